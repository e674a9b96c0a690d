export const ITEM_STATES = [
  'available',
  'reserved',
  'given',
  'withdrawn',
  'hidden',
] as const;

export type ItemState = (typeof ITEM_STATES)[number];

/** An open item can still be edited, and counts towards its owner's limit. */
export const OPEN_STATES: readonly ItemState[] = ['available', 'reserved'];

/** States in which other users may see an item's detail. */
export const PUBLIC_STATES: readonly ItemState[] = [...OPEN_STATES, 'given'];

export type OwnerAction = 'reserve' | 'unreserve' | 'give' | 'withdraw';

export const OWNER_TRANSITIONS: Record<
  OwnerAction,
  { from: readonly ItemState[]; to: ItemState }
> = {
  reserve: { from: ['available'], to: 'reserved' },
  unreserve: { from: ['reserved'], to: 'available' },
  give: { from: ['reserved'], to: 'given' },
  withdraw: { from: OPEN_STATES, to: 'withdrawn' },
};

export function ownerMay(action: OwnerAction, state: ItemState): boolean {
  return OWNER_TRANSITIONS[action].from.includes(state);
}

/** In lists and chats, the server empties the title of an item that the viewer may no longer see. */
export function isGone(item: { title: string }): boolean {
  return item.title === '';
}
