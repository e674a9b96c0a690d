import type { distance as english } from '../en/distance';

export const distance: typeof english = {
  title: 'Distancia',
  kilometres_one: '{{figure}} kilómetro',
  kilometres_other: '{{figure}} kilómetros',
  about: 'aproximadamente {{distance}}',
  lessThan: 'menos de {{distance}}',
  nearby: '{{distance}}, cerca',
  near: 'Cerca de {{area}}',
  own: 'Tu objeto',
  you: 'Tú',
  northMark: 'N',
  between: 'Entre {{least}} y {{most}}',
  within: 'A {{most}} como mucho',
  directions: {
    n: 'al norte',
    ne: 'al noreste',
    e: 'al este',
    se: 'al sureste',
    s: 'al sur',
    sw: 'al suroeste',
    w: 'al oeste',
    nw: 'al noroeste',
    around: 'en esta zona',
  },
  minutes: '≈ {{minutes}} min',
  minutesSpoken: 'unos {{minutes}} minutos',
  modes: {
    foot: 'a pie',
    bicycle: 'en bici',
  },
  estimate: 'Estimación según la distancia, sin ruta.',
  beyondRadius: 'Fuera de tu radio de {{radius}} km',
  roughPosition: 'Tu posición es aproximada, por eso el margen es mayor.',
  whyApproximate:
    'Para proteger la dirección, solo se muestra un círculo de {{radius}} m. El objeto está dentro.',
  needsOrigin: 'Elige un lugar en Descubrir para ver la distancia.',
};
