import { beforeEach, describe, expect, test } from 'vitest';
import { dataOf, refused, serverForSuite, type TestUser } from './support';

const server = serverForSuite();
let giver: TestUser, seeker: TestUser, third: TestUser;
beforeEach(async () => {
  [giver, seeker, third] = await server.signUpMany(3);
});

const act = (item: { id: string }, action: string, recipient = seeker) =>
  giver.post(`/items/${item.id}/${action}`, { userId: recipient.id });

const STEPS_TO = {
  available: [],
  reserved: ['reserve'],
  given: ['reserve', 'give'],
  withdrawn: ['withdraw'],
};

test.each([
  [
    'available',
    {
      reserve: 'reserved',
      unreserve: 'available',
      give: 409,
      withdraw: 'withdrawn',
    },
  ],
  [
    'reserved',
    {
      reserve: 'reserved',
      unreserve: 'available',
      give: 'given',
      withdraw: 'withdrawn',
    },
  ],
  ['given', { reserve: 409, unreserve: 409, give: 'given', withdraw: 409 }],
  [
    'withdrawn',
    { reserve: 409, unreserve: 409, give: 409, withdraw: 'withdrawn' },
  ],
] as const)('from %s, the actions lead to %j', async (state, outcomes) => {
  for (const [action, outcome] of Object.entries(outcomes)) {
    const item = await giver.postItem();
    await seeker.askFor(item);
    for (const step of STEPS_TO[state]) await dataOf(act(item, step));
    const before = await giver.see(item);

    const answer = await act(item, action);
    expect(answer.data?.state ?? answer.status, action).toBe(outcome);
    if (outcome === state || outcome === 409)
      expect(await giver.see(item)).toEqual(before);
  }
});

test.each(['reserve', 'unreserve', 'give', 'withdraw'])(
  'only the owner can %s',
  async action => {
    const item = await giver.postReserved(seeker);
    expect(
      await seeker.post(`/items/${item.id}/${action}`, { userId: seeker.id }),
    ).toMatchObject(refused(403, 'forbidden'));
    expect(await giver.see(item)).toEqual(item);
  },
);

test('an item is reserved only for someone else who asked for that item', async () => {
  const item = await giver.postItem();
  await seeker.askFor(await giver.postItem());
  expect(await act(item, 'reserve')).toMatchObject(
    refused(409, 'recipient_unknown'),
  );
  expect(
    await giver.post(`/items/${item.id}/reserve`, { userId: 'nobody' }),
  ).toMatchObject(refused(409, 'recipient_unknown'));
  expect(await act(item, 'reserve', giver)).toMatchObject(
    refused(400, 'not_with_yourself'),
  );
  expect(await act(item, 'give', giver)).toMatchObject(
    refused(400, 'not_with_yourself'),
  );
});

test('of two reservations at once, one wins', async () => {
  const item = await giver.postItem();
  await Promise.all([seeker.askFor(item), third.askFor(item)]);
  const answers = await Promise.all([
    act(item, 'reserve'),
    act(item, 'reserve', third),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('giving fails when the recipient is no longer the one that the giver saw', async () => {
  const item = await giver.postReserved(seeker);
  await third.askFor(item);
  await act(item, 'unreserve');
  await act(item, 'reserve', third);
  expect(await act(item, 'give')).toMatchObject(
    refused(409, 'item_state_conflict'),
  );
  await dataOf(act(item, 'give', third));
  expect(await act(item, 'give')).toMatchObject(
    refused(409, 'item_state_conflict'),
  );
});

describe('what others see', () => {
  test('only the owner and the current recipient get the instructions and the recipient', async () => {
    const item = await giver.postReserved(seeker, {
      pickupInstructions: 'Door code 4711',
    });
    await third.askFor(item);
    const confidential = {
      pickupInstructions: 'Door code 4711',
      reservedForId: seeker.id,
      recipient: { id: seeker.id },
    };
    expect(await giver.see(item)).toMatchObject(confidential);
    expect(await seeker.see(item)).toMatchObject(confidential);
    expect(await seeker.see(item)).not.toHaveProperty('photoKeys');

    const seenByThird = [
      await third.see(item),
      await third.all('/conversations'),
    ];
    expect(seenByThird).toMatchObject([
      { state: 'reserved' },
      [{ seekerIsRecipient: false }],
    ]);
    expect(JSON.stringify(seenByThird)).not.toMatch(
      new RegExp(`Door code|reservedForId|${seeker.id}`),
    );

    await act(item, 'unreserve');
    expect(await seeker.see(item)).not.toHaveProperty('pickupInstructions');
  });

  test('a reserved or given item leaves Discover but stays open; a withdrawn one closes', async () => {
    const [reserved, given, withdrawn] = [
      await giver.postReserved(seeker),
      await giver.postGiven(seeker),
      await giver.postReserved(seeker),
    ];
    await act(withdrawn, 'withdraw');
    for (const item of [reserved, given, withdrawn])
      expect(await third.discovers(item)).toBe(false);
    expect([
      (await third.see(reserved))?.state,
      (await third.see(given))?.state,
    ]).toEqual(['reserved', 'given']);
    expect(await seeker.get(`/items/${withdrawn.id}`)).toMatchObject(
      refused(404, 'not_found'),
    );
    expect(await giver.see(withdrawn)).toMatchObject({
      state: 'withdrawn',
      reservedForId: null,
    });
  });

  test('a change is announced once, to the owner and those who asked', async () => {
    const sockets = await Promise.all(
      [giver, seeker, third].map(user => user.connect()),
    );
    const item = await giver.postReserved(seeker);
    await act(item, 'reserve');
    const change = { itemId: item.id, state: 'reserved' };
    expect(
      await Promise.all(sockets.map(socket => socket.received('itemState'))),
    ).toEqual([[change], [change], []]);
  });
});
