import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projetos',
  create: 'Novo projeto',
  edit: 'Editar projeto',
  name: 'Nome do projeto',
  openTasks: {
    one: '%{count} tarefa aberta',
    many: '%{count} tarefas abertas',
    other: '%{count} tarefas abertas',
  },
  archived: 'Arquivados',
  archivedNotice: 'Este projeto está arquivado. As tarefas abertas continuam em Hoje.',
  archive: 'Arquivar projeto',
  restore: 'Restaurar projeto',
  missing: 'Este projeto já não existe',
  allOpen: 'Todas as abertas',
  empty: 'Sem tarefas',
  emptyHint: 'Escolha outro estado ou mencione «%{name}» numa frase para lhe adicionar uma tarefa.',
  general: 'Geral',
  showOlder: 'Mostrar tarefas mais antigas',
  noOlder: 'Não há tarefas mais antigas.',
  noneRecent: 'Nenhuma nos últimos 30 dias',
};
