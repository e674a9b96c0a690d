import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { QUERY_ROOT } from '../constants';
import type { Message, Page } from '../schemas';

type Thread = InfiniteData<Page<Message>>;

export const threadKey = (conversationId: string): QueryKey => [
  QUERY_ROOT.messages,
  conversationId,
];

function withMessage(thread: Thread, message: Message): Thread {
  if (thread.pages.some(page => page.data.some(({ id }) => id === message.id)))
    return thread;
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, data: [message, ...page.data] } : page,
  );
  return { ...thread, pages };
}

/** Fetches again, even during a first load, whose answer may be older than the news. */
export async function fetchAfresh(
  cache: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await cache.cancelQueries({ queryKey });
  await cache.invalidateQueries({ queryKey });
}

/** Shows a new message in its thread, once, whether it came as an event or as an acknowledgement. */
export function fileMessage(cache: QueryClient, message: Message): void {
  const queryKey = threadKey(message.conversationId);
  cache.setQueryData<Thread>(
    queryKey,
    thread => thread && withMessage(thread, message),
  );
  if (cache.isFetching({ queryKey })) void fetchAfresh(cache, queryKey);
}
