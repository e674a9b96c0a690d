export const impact = {
  kg: '{{amount}} kg',
  km: '{{amount}} km',
  totals: {
    title: 'What your gifts saved',
    co2Kg: 'CO₂ saved',
    wasteKg: 'waste diverted',
    sameAs: 'That much CO₂ is about',
    kmNotDriven: 'not driven',
    phoneCharges_one: 'phone charge',
    phoneCharges_other: 'phone charges',
    treeYears_one: 'tree-year',
    treeYears_other: 'tree-years',
    roundsToZero:
      'A 0 only means less than a half so far: totals are rounded, and every gram still counts.',
  },
  months: {
    title: 'Last 12 months',
    bar: '{{month}}: {{given}}',
  },
  categories: {
    title: 'By category',
    reading_one: '{{count, whole}} item · {{co2Kg, whole}} kg CO₂',
    reading_other: '{{count, whole}} items · {{co2Kg, whole}} kg CO₂',
  },
  method: {
    title: 'How we calculate',
    intro:
      'These figures are rough estimates, not measurements. Each item that you give adds the fixed amounts of its category.',
    category: 'Category',
    co2Kg: 'CO₂',
    wasteKg: 'Waste',
    row: '{{name}}: {{co2}} of CO₂, {{waste}} of waste',
    kmNotDriven: 'Kilometres not driven = CO₂ ÷ {{weight}}',
    phoneCharges: 'Phone charges = CO₂ ÷ {{weight}}',
    treeYears: 'Tree-years = CO₂ ÷ {{weight}}, what one tree absorbs in a year',
    rounding: 'Totals are rounded to whole numbers only at the end.',
  },
};
