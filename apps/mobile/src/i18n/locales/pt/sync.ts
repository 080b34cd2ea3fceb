import { type Catalogue } from '../../catalogue';

export const sync: Catalogue['sync'] = {
  offline: 'Sem ligação. As alterações ficam guardadas neste dispositivo.',
  offlineWithUnsent: {
    one: 'Sem ligação. %{count} alteração por enviar.',
    many: 'Sem ligação. %{count} alterações por enviar.',
    other: 'Sem ligação. %{count} alterações por enviar.',
  },
  unsent: {
    one: '%{count} alteração por enviar.',
    many: '%{count} alterações por enviar.',
    other: '%{count} alterações por enviar.',
  },
  refused: {
    one: '%{count} alteração não foi aceite.',
    many: '%{count} alterações não foram aceites.',
    other: '%{count} alterações não foram aceites.',
  },
  updatedElsewhere:
    '«%{title}» foi atualizada noutro local. A sua alteração foi guardada por cima.',
  review: 'Rever',
  title: 'Alterações por enviar',
  allSent: 'Tudo enviado',
  waiting: 'A aguardar o servidor.',
  blocked: 'A aguardar a alteração anterior.',
  discardTitle: 'Descartar esta alteração?',
  discardMessage: 'O texto e as alterações que dela dependem perdem-se para sempre.',
  newTask: 'Nova tarefa',
  taskChange: 'Alteração de tarefa',
  taskDeletion: 'Eliminação de tarefa',
  reminder: 'Lembrete',
  question: 'Pergunta',
  answer: 'Resposta',
  comment: 'Comentário',
  timer: 'Cronómetro',
  attachment: 'Remoção de anexo',
  project: 'Projeto',
  team: 'Alteração na equipa',
  notifications: 'Notificações lidas',
  profile: 'As suas definições',
};
