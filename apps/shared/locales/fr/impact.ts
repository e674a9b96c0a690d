import type { impact as english } from '../en/impact';

export const impact: typeof english = {
  kg: '{{amount}} kg',
  km: '{{amount}} km',
  totals: {
    title: 'Ce que vos dons ont évité',
    co2Kg: 'de CO₂ en moins',
    wasteKg: 'de déchets en moins',
    sameAs: 'Autant de CO₂, c’est environ',
    kmNotDriven: 'de voiture en moins',
    phoneCharges_one: 'recharge de téléphone',
    phoneCharges_other: 'recharges de téléphone',
    treeYears_one: 'année d’absorption par un arbre',
    treeYears_other: 'années d’absorption par un arbre',
    roundsToZero:
      'Un 0 signifie seulement moins d’une demi-unité pour l’instant : les totaux sont arrondis, mais chaque gramme compte.',
  },
  months: {
    title: '12 derniers mois',
    bar: '{{month}} : {{given}}',
  },
  categories: {
    title: 'Par catégorie',
    reading_one: '{{count, whole}} objet · {{co2Kg, whole}} kg CO₂',
    reading_other: '{{count, whole}} objets · {{co2Kg, whole}} kg CO₂',
  },
  method: {
    title: 'Notre méthode de calcul',
    intro:
      'Ces chiffres sont des estimations, pas des mesures. Chaque objet donné ajoute les quantités fixes de sa catégorie.',
    category: 'Catégorie',
    co2Kg: 'CO₂',
    wasteKg: 'Déchets',
    row: '{{name}} : {{co2}} de CO₂, {{waste}} de déchets',
    kmNotDriven: 'Kilomètres en voiture = CO₂ ÷ {{weight}}',
    phoneCharges: 'Recharges de téléphone = CO₂ ÷ {{weight}}',
    treeYears:
      'Années d’absorption = CO₂ ÷ {{weight}}, ce qu’un arbre absorbe en un an',
    rounding: 'Les totaux ne sont arrondis à l’unité qu’à la fin.',
  },
};
