import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  collected_one: 'objeto recogido',
  collected_other: 'objetos recogidos',
  tabs: {
    own: 'Mis objetos',
    favourites: 'Favoritos',
    collected: 'Recogidos',
  },
  stateFilter: 'Mostrar por estado',
  allStates: 'Todos',
  browse: 'Explorar objetos',
  empty: {
    own: {
      title: '0 objetos publicados',
      detail: 'Lo que ofrezcas a tus vecinos aparecerá aquí.',
    },
    state: {
      title: 'No hay objetos en este estado',
      action: 'Mostrar todos',
    },
    favourites: {
      title: 'Aún no tienes favoritos',
      detail: 'Toca el corazón de un objeto para guardarlo aquí.',
    },
    collected: {
      title: 'Aún no has recogido nada',
      detail: 'Los objetos que te regalen tus vecinos aparecerán aquí.',
    },
  },
};
