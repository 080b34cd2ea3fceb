import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Hoje',
  timeline: 'Cronograma',
  projects: 'Projetos',
  notifications: 'Notificações',
  loadingCompany: 'A carregar a sua empresa',
  firstLoadOffline: 'O Baton precisa de ligação',
  firstLoadOfflineHint:
    'Esta empresa ainda não está neste dispositivo. Abre assim que houver ligação ao servidor.',
};
