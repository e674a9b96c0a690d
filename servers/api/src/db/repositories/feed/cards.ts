import type { Category } from '@item-sharing/shared/rules';
import type { ItemSummary } from '@item-sharing/shared/schemas';
import type { Database, Statement } from 'better-sqlite3';
import { toItemSummary } from '../../../views/item-summary.view';
import { CARDS_SQL } from './feed-sql';
import type { Reader } from './reader-threads';

/** The columns of `CARDS_SQL`. Without their names, a page is half the text to write and parse. */
type CardRow = [
  id: string,
  title: string,
  category: Category,
  firstPhotoKey: string | null,
  lat: number,
  lng: number,
  areaLabel: string,
  createdAt: number,
  ownerId: string,
  ownerName: string,
  ownerAvatarKey: string | null,
  ownerGivenCount: number,
];

function parseCards(json: string): ItemSummary[] {
  return (JSON.parse(json) as CardRow[]).map(row =>
    toItemSummary({
      id: row[0],
      title: row[1],
      category: row[2],
      state: 'available',
      first_photo_key: row[3],
      public_lat: row[4],
      public_lng: row[5],
      area_label: row[6],
      created_at: row[7],
      owner_id: row[8],
      owner_name: row[9],
      owner_avatar_key: row[10],
      owner_given_count: row[11],
    }),
  );
}

/**
 * The passage to a thread and back takes longer than reading a page's cards, so a lone page is
 * read on the spot. When more arrive in one turn of the event loop, threads share the work.
 */
export class Cards {
  private readonly statement: Statement<[string], string>;
  private hasReadThisTurn = false;

  constructor(
    sqlite: Database,
    private readonly threads: Reader,
  ) {
    this.statement = sqlite.prepare<[string], string>(CARDS_SQL).pluck();
  }

  /** Leaves out an item that has just ceased to be available. */
  async at(addresses: [cell: number, key: number][]): Promise<ItemSummary[]> {
    const list = JSON.stringify(addresses);
    const [json] = this.hasReadThisTurn
      ? await this.threads.read<string>(CARDS_SQL, list)
      : this.readHere(list);
    return parseCards(json as string);
  }

  private readHere(list: string): string[] {
    this.hasReadThisTurn = true;
    setImmediate(() => (this.hasReadThisTurn = false));
    return this.statement.all(list);
  }
}
