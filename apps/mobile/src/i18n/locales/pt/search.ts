import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Pesquisar tarefas',
  prompt: 'Encontre qualquer tarefa',
  promptHint: 'Escreva palavras do título ou das notas, o nome de um colega ou um projeto.',
  empty: 'Nenhuma tarefa encontrada',
  emptyHint: 'Tente com menos palavras. As tarefas fechadas há mais de 30 dias podem não aparecer.',
  clear: 'Limpar pesquisa',
  more: 'Só são mostrados os primeiros %{count} resultados. Acrescente uma palavra para refinar.',
};
