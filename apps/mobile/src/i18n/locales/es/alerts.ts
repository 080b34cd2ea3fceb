import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Recibe un aviso cuando te llegue trabajo o una pregunta.',
  allow: 'Permitir',
  denied:
    'Los avisos de Baton están desactivados. Las notificaciones siguen apareciendo en la aplicación.',
  openSettings: 'Abrir ajustes',
  planReminderTime: 'Hora del recordatorio',
  planReminderHint: 'El recordatorio aparece en tu teléfono, incluso con Baton cerrado.',
  channel: 'Tareas y plazos',
};
