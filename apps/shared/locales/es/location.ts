import type { location as english } from '../en/location';

export const location: typeof english = {
  from: {
    place: 'Desde el lugar elegido',
    device: 'Desde tu posición',
    lastFix: 'Última posición',
    home: 'Desde tu casa',
  },
  fromNamed: 'Desde {{name}}',
  unknown: 'Sin ubicación',
  choose: 'Elegir un lugar',
  measureFrom: 'Medir desde',
  changeHint: 'Cambia el punto desde el que se miden las distancias',
  position: 'Tu posición',
  home: 'Casa',
  change: 'Cambiar',
  forget: 'Olvidar este lugar',
  usePosition: 'Usar mi posición',
  search: 'Buscar un lugar',
  places: 'Lugares',
  noPlace: 'No se encontró el lugar. Prueba con la ciudad más cercana.',
  credit: 'Topónimos: GeoNames, CC BY 4.0',
  rough: 'Ubicación aproximada',
  status: {
    locating: 'Punto guardado · localizando…',
    denied: 'Punto guardado · sin permiso',
    blocked: 'Punto guardado · sin permiso',
    servicesOff: 'Punto guardado · sin ubicación',
    timedOut: 'Punto guardado · aún sin señal',
  },
  problems: {
    denied: 'No se permitió la ubicación. Inténtalo de nuevo o busca un lugar.',
    blocked:
      'La ubicación está bloqueada para esta aplicación. Permítela en los ajustes o busca un lugar.',
    blockedInBrowser:
      'La ubicación está bloqueada para este sitio. Permítela junto a la barra de direcciones o busca un lugar.',
    servicesOff:
      'La ubicación de este dispositivo está desactivada. Actívala o busca un lugar.',
    timedOut:
      'No se encontró tu posición a tiempo. Inténtalo de nuevo o busca un lugar.',
  },
};
