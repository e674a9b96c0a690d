import {
  OPEN_STATES,
  OWNER_TRANSITIONS,
  type ItemState,
  type OwnerAction,
} from '@item-sharing/shared/rules';
import { sql, type UpdateObject, type UpdateQueryBuilder } from 'kysely';
import type { Queries } from '../database';
import type { HiddenBy, Row, Tables } from '../tables';

export type StateChange = Pick<
  Row<'items'>,
  'key' | 'id' | 'owner_key' | 'state'
>;

type ItemUpdate = UpdateObject<Tables, 'items'>;

// Hiding changes only `state`, so the other columns still tell what the item was.
const STATE_BEFORE_HIDING = sql<ItemState>`case
  when given_at is not null then 'given'
  when withdrawn_at is not null then 'withdrawn'
  when recipient_key is not null then 'reserved'
  else 'available' end`;

const unlessHidden = (state: ItemState): ItemUpdate => ({
  state: sql<ItemState>`case when state = 'hidden' then state else ${state} end`,
});

/** Each method is one conditional write, and returns the items that it changed. */
export class ItemStateRepository {
  constructor(private readonly db: Queries) {}

  reserve(key: number, recipientKey: number): Promise<StateChange[]> {
    return this.transition('reserve', key, {
      recipient_key: recipientKey,
    }).execute();
  }

  unreserve(key: number): Promise<StateChange[]> {
    return this.transition('unreserve', key, { recipient_key: null }).execute();
  }

  give(
    key: number,
    recipientKey: number,
    giftNumber: number,
  ): Promise<StateChange[]> {
    return this.transition('give', key, {
      given_at: Date.now(),
      gift_number: giftNumber,
    })
      .where('recipient_key', '=', recipientKey)
      .execute();
  }

  withdraw(key: number): Promise<StateChange[]> {
    return this.transition('withdraw', key, {
      recipient_key: null,
      withdrawn_at: Date.now(),
    }).execute();
  }

  withdrawAllOf(ownerKey: number): Promise<StateChange[]> {
    return this.change({
      ...unlessHidden('withdrawn'),
      recipient_key: null,
      withdrawn_at: Date.now(),
    })
      .where('owner_key', '=', ownerKey)
      .where('given_at', 'is', null)
      .where('withdrawn_at', 'is', null)
      .execute();
  }

  /** Releases what a user holds for, or is promised by, one other user or else anyone. */
  releaseReservations(
    userKey: number,
    otherKey?: number,
  ): Promise<StateChange[]> {
    const involving = otherKey === undefined ? [userKey] : [userKey, otherKey];
    return this.change({ ...unlessHidden('available'), recipient_key: null })
      .where('recipient_key', 'is not', null)
      .where('given_at', 'is', null)
      .where(row =>
        row.and(
          involving.map(key =>
            row('owner_key', '=', key).or('recipient_key', '=', key),
          ),
        ),
      )
      .execute();
  }

  /** A moderator's decision is final: no other reason replaces it. */
  hide(key: number, by: HiddenBy): Promise<StateChange[]> {
    return this.change({ state: 'hidden', hidden_by: by })
      .where('key', '=', key)
      .where(row =>
        row('hidden_by', 'is', null).or('hidden_by', '<>', 'moderator'),
      )
      .execute();
  }

  hideForSuspension(ownerKey: number): Promise<StateChange[]> {
    return this.change({ state: 'hidden', hidden_by: 'suspension' })
      .where('owner_key', '=', ownerKey)
      .where('state', 'in', OPEN_STATES)
      .execute();
  }

  /** Returns one item, or all of an owner's, to their earlier state if they were hidden for this reason. */
  unhide(
    column: 'key' | 'owner_key',
    key: number,
    by: HiddenBy,
  ): Promise<StateChange[]> {
    return this.change({ state: STATE_BEFORE_HIDING, hidden_by: null })
      .where(column, '=', key)
      .where('hidden_by', '=', by)
      .execute();
  }

  private transition(
    action: OwnerAction,
    key: number,
    changes: ItemUpdate,
  ): ReturnType<typeof this.change> {
    const { from, to } = OWNER_TRANSITIONS[action];
    return this.change({ ...changes, state: to })
      .where('key', '=', key)
      .where('state', 'in', from);
  }

  private change(
    changes: ItemUpdate,
  ): UpdateQueryBuilder<Tables, 'items', 'items', StateChange> {
    return this.db
      .updateTable('items')
      .set({ ...changes, updated_at: Date.now() })
      .returning(['key', 'id', 'owner_key', 'state']);
  }
}
