import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Hoy',
  timeline: 'Cronograma',
  projects: 'Proyectos',
  notifications: 'Avisos',
  loadingCompany: 'Cargando tu empresa',
  firstLoadOffline: 'Baton necesita conexión',
  firstLoadOfflineHint:
    'Esta empresa aún no está en este dispositivo. Se abrirá cuando haya conexión con el servidor.',
};
