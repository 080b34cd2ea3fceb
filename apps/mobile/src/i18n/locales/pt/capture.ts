import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nova tarefa',
  placeholder: 'Quem faz o quê, até quando?',
  dictate: 'Ditar',
  stopDictation: 'Parar de ditar',
  listening: 'A ouvir…',
  dictationDenied: 'Permita o microfone nas definições para ditar, ou escreva a tarefa.',
  dictationFailed: 'O ditado falhou. Tente de novo ou escreva a tarefa.',
  tooLong: 'Uma frase pode ter até %{max} carateres.',
  titleMissing: 'Dê um título à tarefa.',
  chip: '%{field}: %{value}',
  choose: 'escolher',
  chooseHint: 'Há mais de uma pessoa possível. Escolha quem a deve fazer.',
  noRepeat: 'Não se repete',
  create: 'Criar',
  created: 'Tarefa criada',
  createdFor: 'Atribuída a %{name}',
  discarded: 'Rascunho descartado',
  savedUnparsed: 'Guardada tal como a escreveu',
  parsedLater: 'Os detalhes requerem ligação. Serão preenchidos quando voltar a ligar-se.',
};
