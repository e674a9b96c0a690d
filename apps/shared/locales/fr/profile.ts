import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  collected_one: 'objet récupéré',
  collected_other: 'objets récupérés',
  tabs: {
    own: 'Mes objets',
    favourites: 'Favoris',
    collected: 'Récupérés',
  },
  stateFilter: 'Afficher par état',
  allStates: 'Tous',
  browse: 'Parcourir les objets',
  empty: {
    own: {
      title: '0 objet publié',
      detail: 'Ce que vous proposez à vos voisins apparaîtra ici.',
    },
    state: {
      title: 'Aucun objet dans cet état',
      action: 'Tout afficher',
    },
    favourites: {
      title: 'Pas encore de favori',
      detail: 'Touchez le cœur d’un objet pour le garder ici.',
    },
    collected: {
      title: 'Rien de récupéré pour l’instant',
      detail: 'Les objets que vos voisins vous donnent apparaîtront ici.',
    },
  },
};
