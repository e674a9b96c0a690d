import { CATEGORIES, type Category } from './categories';

export interface ImpactFactor {
  category: Category;
  co2Kg: number;
  wasteKg: number;
}

/** Whole numbers. */
export interface Impact {
  co2Kg: number;
  wasteKg: number;
  kmNotDriven: number;
  phoneCharges: number;
  treeYears: number;
}

/** The grams of CO2 that one unit of each equivalent stands for. */
export const CO2_GRAMS_PER = {
  kmNotDriven: 200,
  phoneCharges: 8,
  treeYears: 21_000,
} as const;

export const GRAMS_PER_KG = 1000;

function gramsIn(kg: number): number {
  return Math.round(kg * GRAMS_PER_KG);
}

type Gifts = readonly { category: Category }[];

function countByCategory(gifts: Gifts): Map<Category, number> {
  const counts = new Map<Category, number>();
  for (const { category } of gifts) {
    counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return counts;
}

/** Sums whole grams, which floating point adds exactly, and rounds half up only at the end. */
export function impactOf(
  gifts: Gifts,
  factors: readonly ImpactFactor[],
): Impact {
  const counts = countByCategory(gifts);
  const gramsOf = (measure: 'co2Kg' | 'wasteKg'): number =>
    factors.reduce(
      (sum, factor) =>
        sum + gramsIn(factor[measure]) * (counts.get(factor.category) ?? 0),
      0,
    );
  const co2Grams = gramsOf('co2Kg');
  return {
    co2Kg: Math.round(co2Grams / GRAMS_PER_KG),
    wasteKg: Math.round(gramsOf('wasteKg') / GRAMS_PER_KG),
    kmNotDriven: Math.round(co2Grams / CO2_GRAMS_PER.kmNotDriven),
    phoneCharges: Math.round(co2Grams / CO2_GRAMS_PER.phoneCharges),
    treeYears: Math.round(co2Grams / CO2_GRAMS_PER.treeYears),
  };
}

export interface CategoryImpact {
  category: Category;
  count: number;
  co2Kg: number;
}

/** The categories that hold a gift, the most given first. */
export function impactByCategory(
  gifts: Gifts,
  factors: readonly ImpactFactor[],
): CategoryImpact[] {
  return CATEGORIES.map(category => {
    const own = gifts.filter(gift => gift.category === category);
    return { category, count: own.length, co2Kg: impactOf(own, factors).co2Kg };
  })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || b.co2Kg - a.co2Kg);
}

export interface MonthOfGifts {
  /** A day in the middle of the month. */
  date: Date;
  count: number;
}

const MONTHS_IN_YEAR = 12;

function monthNumberOf(date: Date): number {
  return date.getFullYear() * MONTHS_IN_YEAR + date.getMonth();
}

/** The last twelve months of the device's time zone, oldest first, empty ones included. */
export function giftsByMonth(
  gifts: readonly { givenAt: string }[],
  now: Date,
): MonthOfGifts[] {
  const current = monthNumberOf(now);
  // A device whose clock runs behind the server's still shows the latest gift.
  const given = gifts.map(({ givenAt }) =>
    Math.min(monthNumberOf(new Date(givenAt)), current),
  );
  return Array.from({ length: MONTHS_IN_YEAR }, (_, index) => {
    const date = new Date(
      now.getFullYear(),
      now.getMonth() - (MONTHS_IN_YEAR - 1) + index,
      15,
    );
    const monthNumber = monthNumberOf(date);
    return {
      date,
      count: given.filter(month => month === monthNumber).length,
    };
  });
}
