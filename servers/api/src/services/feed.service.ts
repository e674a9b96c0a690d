import {
  CATEGORIES,
  LIMITS,
  searchWords,
  sectionMaxAgeMs,
  sectionReachMetres,
} from '@item-sharing/shared/rules';
import type {
  FeedQuery,
  ItemSummary,
  Page,
} from '@item-sharing/shared/schemas';
import type { FeedRepository } from '../db/repositories/feed/feed.repository';
import type { Viewer } from '../db/repositories/viewer.repository';
import { Refusal } from '../refusal';
import { acceptedText } from './accepted-text';
import { feedCursorOf, positionAt } from './feed-cursor';
import { queriedPoint } from './queried-point';

/** With no limit on distance and the newest first, the origin plays no part. */
const ANYWHERE = { lat: 0, lng: 0 };

export class FeedService {
  constructor(private readonly feed: FeedRepository) {}

  async list(viewer: Viewer, query: FeedQuery): Promise<Page<ItemSummary>> {
    const {
      section = 'all',
      postedWithin = 'any',
      radiusKm = viewer.radius_km,
    } = query;
    const origin = queriedPoint(query);
    if (!origin && section !== 'all') {
      throw new Refusal(
        'location_required',
        `The section "${section}" needs lat and lng.`,
        'lat',
      );
    }
    const sort = origin ? (query.sort ?? 'distance') : 'newest';
    const wanted = query.categories?.split(',') ?? [];

    const { items, next } = await this.feed.find({
      viewerKey: viewer.key,
      origin: origin ?? ANYWHERE,
      reachMetres: sectionReachMetres(section, radiusKm),
      postedSince: Math.max(
        0,
        Date.now() - sectionMaxAgeMs(section, postedWithin),
      ),
      categories: CATEGORIES.filter(category => wanted.includes(category)),
      words: searchWords(acceptedText('search', query.q ?? '', 'q')),
      sort,
      after: query.cursor ? positionAt(sort, query.cursor) : null,
      limit: query.limit ?? LIMITS.pageSize.default,
    });
    return { data: items, nextCursor: next && feedCursorOf(sort, next) };
  }
}
