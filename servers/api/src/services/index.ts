import type { DataFolder } from '../data-folder';
import type { Database } from '../db/database';
import type { FeedRepository } from '../db/repositories/feed/feed.repository';
import { Store } from '../db/store';
import type { Places } from '../places';
import type { Settings } from '../settings';
import type { Audience } from '../socket/audience';
import type { AccessTokens } from './access-tokens';
import { AccountService } from './account.service';
import { Announcer } from './announcer';
import { BlockService } from './block.service';
import { ConversationService } from './conversation.service';
import { ErasureService } from './erasure.service';
import { ExportService } from './export.service';
import { FeedService } from './feed.service';
import { HandoverService } from './handover.service';
import { ImpactService } from './impact.service';
import { MessageService } from './message.service';
import { ModerationService } from './moderation.service';
import { PhotoService } from './photo.service';
import { PlaceService } from './place.service';
import { PostingService } from './posting.service';
import { ReportService } from './report.service';
import { SessionService } from './session.service';
import { ShelfService } from './shelf.service';
import { SignInService } from './sign-in.service';

interface Foundations {
  settings: Settings;
  folder: DataFolder;
  database: Database;
  feed: FeedRepository;
  places: Places;
  accessTokens: AccessTokens;
  audience: Audience;
}

export interface Services {
  accessTokens: AccessTokens;
  accounts: AccountService;
  announcer: Announcer;
  blocks: BlockService;
  conversations: ConversationService;
  erasure: ErasureService;
  exports: ExportService;
  feed: FeedService;
  handover: HandoverService;
  impact: ImpactService;
  messages: MessageService;
  moderation: ModerationService;
  photos: PhotoService;
  places: PlaceService;
  posting: PostingService;
  reports: ReportService;
  sessions: SessionService;
  shelves: ShelfService;
  signIn: SignInService;
}

export function createServices({
  settings,
  folder,
  database,
  feed,
  places,
  accessTokens,
  audience,
}: Foundations): Services {
  const store = new Store(database.queries);
  const announcer = new Announcer(store, audience);
  const impact = new ImpactService(store, settings.impactFactors);
  const photos = new PhotoService(store, folder.photosDir);
  const sessions = new SessionService(
    store,
    accessTokens,
    audience,
    settings.accounts.refreshTokenDays,
  );
  return {
    accessTokens,
    accounts: new AccountService(store),
    announcer,
    blocks: new BlockService(store, announcer),
    conversations: new ConversationService(store),
    erasure: new ErasureService(store, photos, announcer, audience),
    exports: new ExportService(store, impact),
    feed: new FeedService(feed),
    handover: new HandoverService(store, announcer),
    impact,
    messages: new MessageService(store, announcer),
    moderation: new ModerationService(store, announcer),
    photos,
    places: new PlaceService(places),
    posting: new PostingService(store, places),
    reports: new ReportService(store, announcer),
    sessions,
    shelves: new ShelfService(store),
    signIn: new SignInService(
      store,
      sessions,
      audience,
      settings.accounts.bcryptRounds,
    ),
  };
}
