import type { impact as english } from '../en/impact';

export const impact: typeof english = {
  kg: '{{amount}} kg',
  km: '{{amount}} km',
  totals: {
    title: 'Lo que evitan tus regalos',
    co2Kg: 'de CO₂ menos',
    wasteKg: 'de residuos menos',
    sameAs: 'Ese CO₂ equivale a',
    kmNotDriven: 'menos en coche',
    phoneCharges_one: 'carga de móvil',
    phoneCharges_other: 'cargas de móvil',
    treeYears_one: 'año de absorción de un árbol',
    treeYears_other: 'años de absorción de un árbol',
    roundsToZero:
      'Un 0 solo significa menos de media unidad por ahora: los totales se redondean, pero cada gramo cuenta.',
  },
  months: {
    title: 'Últimos 12 meses',
    bar: '{{month}}: {{given}}',
  },
  categories: {
    title: 'Por categoría',
    reading_one: '{{count, whole}} objeto · {{co2Kg, whole}} kg CO₂',
    reading_other: '{{count, whole}} objetos · {{co2Kg, whole}} kg CO₂',
  },
  method: {
    title: 'Cómo lo calculamos',
    intro:
      'Estas cifras son estimaciones, no mediciones. Cada objeto que regalas suma las cantidades fijas de su categoría.',
    category: 'Categoría',
    co2Kg: 'CO₂',
    wasteKg: 'Residuos',
    row: '{{name}}: {{co2}} de CO₂, {{waste}} de residuos',
    kmNotDriven: 'Kilómetros en coche = CO₂ ÷ {{weight}}',
    phoneCharges: 'Cargas de móvil = CO₂ ÷ {{weight}}',
    treeYears:
      'Años de absorción = CO₂ ÷ {{weight}}, lo que absorbe un árbol en un año',
    rounding: 'Los totales solo se redondean a enteros al final.',
  },
};
