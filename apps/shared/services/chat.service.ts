import type { Conversation, Message, Page } from '../schemas';
import { nullIfGone } from './call-failure';
import type { Session } from './session.service';

const pathOf = (conversationId: string): string =>
  `/conversations/${encodeURIComponent(conversationId)}`;

/** Starts the conversation about an item, or finds the one that was already started. */
export function askForItem(
  session: Session,
  itemId: string,
): Promise<Conversation> {
  return session.call('POST', '/conversations', { body: { itemId } });
}

export function fetchConversations(
  session: Session,
  itemId?: string,
  cursor?: string,
): Promise<Page<Conversation>> {
  return session.page('/conversations', { itemId, cursor });
}

export function fetchConversation(
  session: Session,
  conversationId: string,
): Promise<Conversation | null> {
  return session
    .call<Conversation>('GET', pathOf(conversationId))
    .catch(nullIfGone);
}

/** Newest first. */
export function fetchMessages(
  session: Session,
  conversationId: string,
  cursor?: string,
): Promise<Page<Message>> {
  return session.page(`${pathOf(conversationId)}/messages`, { cursor });
}
