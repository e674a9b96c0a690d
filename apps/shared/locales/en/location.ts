export const location = {
  from: {
    place: 'From the chosen place',
    device: 'From your position',
    lastFix: 'From your last position',
    home: 'From your home',
  },
  fromNamed: 'From {{name}}',
  unknown: 'No location',
  choose: 'Choose a place',
  measureFrom: 'Measure from',
  changeHint: 'Changes where distances are measured from',
  position: 'Your position',
  home: 'Home',
  change: 'Change',
  forget: 'Forget this place',
  usePosition: 'Use my position',
  search: 'Search for a place',
  places: 'Places',
  noPlace: 'No place found. Try the nearest town.',
  credit: 'Place names: GeoNames, CC BY 4.0',
  rough: 'Approximate location',
  status: {
    locating: 'Saved point · locating…',
    denied: 'Saved point · location not shared',
    blocked: 'Saved point · location blocked',
    servicesOff: 'Saved point · location is off',
    timedOut: 'Saved point · no signal yet',
  },
  problems: {
    denied: 'Location wasn’t allowed. Try again, or search for a place.',
    blocked:
      'Location is blocked for this app. Allow it in your settings, or search for a place.',
    blockedInBrowser:
      'Location is blocked for this site. Allow it beside the address bar, or search for a place.',
    servicesOff:
      'This device’s location is off. Turn it on, or search for a place.',
    timedOut:
      'Your position wasn’t found in time. Try again, or search for a place.',
  },
};
