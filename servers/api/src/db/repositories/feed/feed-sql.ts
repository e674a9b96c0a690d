// All of the feed's SQL. CROSS JOIN and INDEXED BY pin SQLite's plans, as a wrong guess by its
// planner costs seconds.
import { SAMPLE_ONE_IN } from './density';
import type { FeedSearch } from './feed-search';
import { SQUARED_CHORD_SQL } from './sphere';

const IN_RANGE = 'cell >= range.value ->> 0 AND cell < range.value ->> 1';

/** Where candidates come from. Lists are bound as JSON, and the words by position. */
const SOURCES = {
  cells: `json_each(:list) AS range CROSS JOIN items INDEXED BY feed_by_cell ON ${IN_RANGE}`,
  textCells: `json_each(:list) AS range CROSS JOIN items INDEXED BY feed_with_text ON ${IN_RANGE}`,
  categoryCells: `json_each(:categories) AS wanted CROSS JOIN json_each(:list) AS range
    CROSS JOIN items INDEXED BY feed_by_category ON category = wanted.value AND ${IN_RANGE}`,
  keys: `json_each(:list) AS listed CROSS JOIN items NOT INDEXED ON items.key = listed.value`,
  newest: 'items INDEXED BY feed_by_time',
};
export type Source = keyof typeof SOURCES;

export function candidatesSql(
  source: Source,
  { categories, words }: Pick<FeedSearch, 'categories' | 'words'>,
): string {
  const conditions = [
    `state = 'available'`,
    'created_at BETWEEN :earliest AND :latest',
    `${SQUARED_CHORD_SQL} BETWEEN :minSquared AND :maxSquared`,
    ...(categories.length > 0 && source !== 'categoryCells'
      ? ['+category IN (SELECT value FROM json_each(:categories))']
      : []),
    ...words.map(() => 'instr(search_text, ?)'),
  ];
  return `
    SELECT items.key, cell, owner_key, public_lat, public_lng, created_at FROM ${SOURCES[source]}
    WHERE ${conditions.join(' AND ')}
    ${source === 'newest' ? 'ORDER BY created_at DESC, items.key DESC' : ''}`;
}

/** Each `CardRow` for a list of `[cell, key]`. The list is the outer loop, so its order is kept. */
export const CARDS_SQL = `
  SELECT json_group_array(json_array(
    items.id, title, category, first_photo_key, public_lat, public_lng, area_label, items.created_at,
    users.id, display_name, avatar_key, given_count))
  FROM json_each(:list) AS listed
  CROSS JOIN items INDEXED BY feed_cards ON cell = listed.value ->> 0 AND items.key = listed.value ->> 1
  CROSS JOIN users ON users.key = owner_key
  WHERE state = 'available'`;

export const BLOCKED_SQL = `
  SELECT blocked_key FROM blocks WHERE blocker_key = :viewerKey
  UNION ALL SELECT blocker_key FROM blocks WHERE blocked_key = :viewerKey`;

export const WITH_TRIGRAMS_SQL =
  'SELECT rowid FROM item_trigrams WHERE item_trigrams MATCH :term LIMIT :limit';

export const WITH_SHORT_WORD_SQL = `
  SELECT doc FROM item_trigram_entries
  WHERE term >= :term AND term <= :term || char(0x10ffff) LIMIT :limit`;

export const LAST_KEY_SQL = 'SELECT coalesce(max(key), 0) FROM items';

export const CELL_SAMPLE_SQL = `
  SELECT cell, category FROM items INDEXED BY feed_by_cell
  WHERE state = 'available' AND key % ${SAMPLE_ONE_IN} = 0 ORDER BY cell`;

export const TEXT_SAMPLE_SQL = `
  SELECT search_text FROM items INDEXED BY feed_by_time
  WHERE state = 'available' ORDER BY created_at DESC LIMIT 1000`;
