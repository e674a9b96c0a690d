import { foldText, type GeoPoint } from '@item-sharing/shared/rules';
import { cellNumberAt } from './cells';
import { unitVectorOf, type UnitVector } from './sphere';

export interface PositionColumns extends UnitVector {
  cell: number;
}

/** What the feed's indexes hold of an item's public point. */
export function positionColumns(publicPoint: GeoPoint): PositionColumns {
  return { ...unitVectorOf(publicPoint), cell: cellNumberAt(publicPoint) };
}

/** The folded text that search words are looked for in, less what the text index would misread. */
export function searchTextOf(title: string, description: string): string {
  return foldText(`${title} ${description}`).replace(
    /[\p{Cc}\p{NChar}]/gu,
    ' ',
  );
}
