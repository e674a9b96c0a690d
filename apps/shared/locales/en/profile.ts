export const profile = {
  collected_one: 'item collected',
  collected_other: 'items collected',
  tabs: {
    own: 'My items',
    favourites: 'Favourites',
    collected: 'Collected',
  },
  stateFilter: 'Show by state',
  allStates: 'All',
  browse: 'Browse items',
  empty: {
    own: {
      title: '0 items posted',
      detail: 'What you offer will be listed here.',
    },
    state: {
      title: 'No items in this state',
      action: 'Show all',
    },
    favourites: {
      title: 'No favourites yet',
      detail: 'Tap the heart on an item to keep it here.',
    },
    collected: {
      title: 'Nothing collected yet',
      detail: 'Items that neighbours give you will be listed here.',
    },
  },
};
