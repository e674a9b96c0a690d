import { FeedQuery, ItemSummary, pageOf } from '@item-sharing/shared/schemas';
import type { Api } from '../http/api';
import type { FeedService } from '../services/feed.service';

export function feedRoutes(api: Api, feed: FeedService): void {
  api.get(
    '/items',
    {
      schema: {
        tags: ['Items'],
        summary: 'Search the available items',
        description:
          "Defaults to the section `all`, the nearest first, and the account's radius. Without `lat` and `lng`, only `all` answers, the newest first.",
        querystring: FeedQuery,
        response: { 200: pageOf(ItemSummary) },
      },
    },
    request => feed.list(request.viewer, request.query),
  );
}
