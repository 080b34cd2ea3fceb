import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: '¿Sigue en marcha el temporizador?',
  message:
    'El temporizador de «%{title}» empezó el %{when}. Puede seguir en marcha o terminar a la hora indicada.',
  keep: 'Dejarlo en marcha',
  outOfRange: 'El final debe estar entre el inicio y ahora.',
  end: 'Fin del trabajo',
};
