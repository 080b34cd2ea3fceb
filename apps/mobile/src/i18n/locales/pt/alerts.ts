import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Receba um alerta quando lhe chegar trabalho ou uma pergunta.',
  allow: 'Permitir',
  denied:
    'Os alertas do Baton estão desativados. As notificações continuam a aparecer na aplicação.',
  openSettings: 'Abrir definições',
  planReminderTime: 'Hora do lembrete',
  planReminderHint: 'O lembrete aparece no telemóvel, mesmo com o Baton fechado.',
  channel: 'Tarefas e prazos',
};
