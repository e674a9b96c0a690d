import type { location as english } from '../en/location';

export const location: typeof english = {
  from: {
    place: 'Depuis le lieu choisi',
    device: 'Depuis votre position',
    lastFix: 'Dernière position',
    home: 'Depuis chez vous',
  },
  fromNamed: 'Depuis {{name}}',
  unknown: 'Aucun lieu',
  choose: 'Choisir un lieu',
  measureFrom: 'Mesurer depuis',
  changeHint: 'Change le point de départ des distances',
  position: 'Votre position',
  home: 'Domicile',
  change: 'Modifier',
  forget: 'Oublier ce lieu',
  usePosition: 'Utiliser ma position',
  search: 'Rechercher un lieu',
  places: 'Lieux',
  noPlace: 'Aucun lieu trouvé. Essayez la ville la plus proche.',
  credit: 'Noms de lieux : GeoNames, CC BY 4.0',
  rough: 'Localisation approximative',
  status: {
    locating: 'Lieu enregistré · localisation…',
    denied: 'Lieu enregistré · non localisé',
    blocked: 'Lieu enregistré · position bloquée',
    servicesOff: 'Lieu enregistré · GPS désactivé',
    timedOut: 'Lieu enregistré · pas de signal',
  },
  problems: {
    denied:
      'La localisation n’a pas été autorisée. Réessayez ou recherchez un lieu.',
    blocked:
      'La localisation est bloquée pour cette application. Autorisez-la dans les réglages ou recherchez un lieu.',
    blockedInBrowser:
      'La localisation est bloquée pour ce site. Autorisez-la près de la barre d’adresse ou recherchez un lieu.',
    servicesOff:
      'La localisation de cet appareil est désactivée. Activez-la ou recherchez un lieu.',
    timedOut:
      'Votre position n’a pas été trouvée à temps. Réessayez ou recherchez un lieu.',
  },
};
