import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Aujourd’hui',
  timeline: 'Planning',
  projects: 'Projets',
  notifications: 'Alertes',
  loadingCompany: 'Chargement de votre entreprise',
  firstLoadOffline: 'Baton a besoin d’une connexion',
  firstLoadOfflineHint:
    'Cette entreprise n’est pas encore sur cet appareil. Elle s’ouvrira dès que le serveur sera joignable.',
};
