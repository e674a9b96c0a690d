import type { Category } from './categories';

export interface ImpactFactor {
  category: Category;
  co2Kg: number;
  wasteKg: number;
}
