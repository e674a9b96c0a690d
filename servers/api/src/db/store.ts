import { sql } from 'kysely';
import type { Queries } from './database';
import { BlockRepository } from './repositories/block.repository';
import { ConversationRepository } from './repositories/conversation.repository';
import { ErasureRepository } from './repositories/erasure.repository';
import { FavouriteRepository } from './repositories/favourite.repository';
import { ItemStateRepository } from './repositories/item-state.repository';
import { ItemRepository } from './repositories/item.repository';
import { MessageRepository } from './repositories/message.repository';
import { PhotoRepository } from './repositories/photo.repository';
import { ReportRepository } from './repositories/report.repository';
import { SessionRepository } from './repositories/session.repository';
import { UserRepository } from './repositories/user.repository';

/** Every repository, over one connection or one transaction. */
export class Store {
  readonly blocks: BlockRepository;
  readonly conversations: ConversationRepository;
  readonly erasure: ErasureRepository;
  readonly favourites: FavouriteRepository;
  readonly items: ItemRepository;
  readonly itemStates: ItemStateRepository;
  readonly messages: MessageRepository;
  readonly photos: PhotoRepository;
  readonly reports: ReportRepository;
  readonly sessions: SessionRepository;
  readonly users: UserRepository;

  constructor(private readonly db: Queries) {
    this.blocks = new BlockRepository(db);
    this.conversations = new ConversationRepository(db);
    this.erasure = new ErasureRepository(db);
    this.favourites = new FavouriteRepository(db);
    this.items = new ItemRepository(db);
    this.itemStates = new ItemStateRepository(db);
    this.messages = new MessageRepository(db);
    this.photos = new PhotoRepository(db);
    this.reports = new ReportRepository(db);
    this.sessions = new SessionRepository(db);
    this.users = new UserRepository(db);
  }

  /** `work` must use the store that it is handed: on SQLite, the outer one would wait for it for ever. */
  transaction<Result>(
    work: (store: Store) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction().execute(db => work(new Store(db)));
  }

  /** Empties SQLite's write-ahead log, which still holds what has just been erased. */
  async flushJournal(): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(this.db);
  }
}
