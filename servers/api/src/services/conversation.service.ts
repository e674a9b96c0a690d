import { randomUUID } from 'node:crypto';
import { OPEN_STATES } from '@item-sharing/shared/rules';
import type {
  Conversation,
  ConversationsQuery,
  Page,
} from '@item-sharing/shared/schemas';
import type { ConversationRow } from '../db/repositories/conversation.repository';
import { expandPage } from '../db/repositories/paging';
import type { UserRow } from '../db/repositories/user.repository';
import type { Viewer } from '../db/repositories/viewer.repository';
import type { Store } from '../db/store';
import { Refusal } from '../refusal';
import { toMessage } from '../views/message.view';
import { toPerson } from '../views/user.view';
import { findVisibleItem, stateConflict, summaryFor } from './item-access';
import { requireActive, requireSomeoneElse } from './standing';

/** Someone else's conversation answers like one that does not exist. */
export async function findOwnConversation(
  store: Store,
  viewer: Viewer,
  id: string,
): Promise<ConversationRow> {
  const conversation = await store.conversations.find(id, viewer.key);
  if (!conversation) throw Refusal.notFound('conversation');
  return conversation;
}

export function isReadOnly(
  conversation: ConversationRow,
  other: UserRow,
): boolean {
  return Boolean(conversation.blocked) || other.status === 'deleted';
}

export class ConversationService {
  constructor(private readonly store: Store) {}

  /** There is one conversation per item and seeker, so asking again returns it. */
  async open(viewer: Viewer, itemId: string): Promise<Conversation> {
    const id = await this.store.transaction(async store => {
      requireActive(await store.users.lock(viewer.key));
      const item = await findVisibleItem(store, viewer, itemId);
      requireSomeoneElse(viewer, item.owner_key);
      const existing = await store.conversations.findAbout(
        item.key,
        viewer.key,
      );
      if (existing) return existing.id;
      if (!OPEN_STATES.includes(item.state)) throw stateConflict(item);

      const conversation = {
        id: randomUUID(),
        item_key: item.key,
        giver_key: item.owner_key,
        seeker_key: viewer.key,
        active_at: Date.now(),
      };
      await store.conversations.add(conversation);
      return conversation.id;
    });
    return this.get(viewer, id);
  }

  async get(viewer: Viewer, id: string): Promise<Conversation> {
    return this.load(viewer, await findOwnConversation(this.store, viewer, id));
  }

  async list(
    viewer: Viewer,
    query: ConversationsQuery,
  ): Promise<Page<Conversation>> {
    return expandPage(
      await this.store.conversations.listedFor(viewer.key, query),
      row => this.load(viewer, row),
    );
  }

  private async load(
    viewer: Viewer,
    conversation: ConversationRow,
  ): Promise<Conversation> {
    const item = await this.store.items.byKey(
      conversation.item_key,
      viewer.key,
    );
    const other = await this.store.users.byKey(conversation.other_key);
    const [lastMessage] = (
      await this.store.messages.shownIn(conversation, { limit: 1 })
    ).data;
    return {
      id: conversation.id,
      item: summaryFor(viewer, item),
      otherUser: toPerson(other),
      seekerIsRecipient: item.recipient_key === conversation.seeker_key,
      lastMessage: lastMessage ? toMessage(lastMessage) : null,
      unread: conversation.unread,
      readOnly: isReadOnly(conversation, other),
    };
  }
}
