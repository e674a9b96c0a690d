import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/time';
import {
  advanceClock,
  dataOf,
  decide,
  hideByReports,
  LASTING_TOKENS,
  report,
  serverForSuite,
  signUpModerator,
  suspend,
  type TestUser,
} from './support';

const server = serverForSuite(LASTING_TOKENS);
let giver: TestUser, seeker: TestUser;
beforeEach(async () => {
  [giver, seeker] = await server.signUpMany(2);
});

const give = (item: { id: string }) =>
  giver.post(`/items/${item.id}/give`, { userId: seeker.id });

/** The count on the profile, in the list of gifts, and as another user sees it. */
async function expectCount(count: number) {
  const onlooker = await server.signUp();
  expect({
    own: (await giver.get('/me')).data.givenCount,
    gifts: (await giver.get('/me/impact')).data.gifts.length,
    seenByOthers: (await onlooker.see(await giver.postItem()))?.owner
      .givenCount,
  }).toEqual({ own: count, gifts: count, seenByOthers: count });
}

describe('a gift counts once', () => {
  test('under a double tap, a retry and two devices at once', async () => {
    const item = await giver.postReserved(seeker);
    const answers = [
      ...(await Promise.all(Array.from({ length: 10 }, () => give(item)))),
      await give(item),
    ];
    expect(
      new Set(
        answers.map(({ data }) => `${data.givenAt} ${data.owner.givenCount}`),
      ).size,
    ).toBe(1);
    await expectCount(1);
  });

  test('each, when several are given at once', async () => {
    const items = await Promise.all(
      Array.from({ length: 8 }, () => giver.postReserved(seeker)),
    );
    await Promise.all([...items, ...items].map(give));
    await expectCount(8);
  });

  test('or not at all, when it races a withdrawal', async () => {
    const item = await giver.postReserved(seeker);
    const [withdrawn, given] = await Promise.all([
      giver.post(`/items/${item.id}/withdraw`),
      give(item),
    ]);
    expect([withdrawn.status, given.status].sort()).toEqual([200, 409]);
    await expectCount(given.status === 200 ? 1 : 0);
  });

  test('and reserving, withdrawing and collecting count for nothing', async () => {
    await giver.postReserved(seeker);
    await giver.post(
      `/items/${(await giver.postReserved(seeker)).id}/withdraw`,
    );
    await seeker.postGiven(giver);
    await expectCount(0);
  });
});

describe('the count never drops or doubles', () => {
  const EVENTS: Record<string, (item: { id: string }) => Promise<unknown>> = {
    'reports hide the item': item => hideByReports(server, item),
    'those reports are dismissed': async item => {
      await hideByReports(server, item);
      await dataOf(decide(await signUpModerator(server), item.id, 'dismiss'));
      expect((await giver.see(item))?.state).toBe('given');
    },
    'a moderator hides the item': async item => {
      await report(seeker, 'item', item.id);
      await dataOf(decide(await signUpModerator(server), item.id, 'hide_item'));
    },
    'the recipient blocks the giver': () =>
      dataOf(seeker.post('/blocks', { userId: giver.id })),
    'the giver blocks the recipient': () =>
      dataOf(giver.post('/blocks', { userId: seeker.id })),
    'the recipient is suspended': () => suspend(server, seeker),
    'the recipient deletes their account and the sweep runs': async () => {
      await dataOf(seeker.delete('/me'));
      advanceClock(31 * DAY_MS);
      await server.restart();
    },
  };

  test.each(Object.keys(EVENTS))('when %s', async event => {
    const item = await giver.postGiven(seeker);
    const before = await dataOf(giver.get('/me/impact'));
    await EVENTS[event](item);
    expect((await give(item)).status).toBe(200);
    expect(await dataOf(giver.get('/me/impact'))).toEqual(before);
    await expectCount(1);
  });
});

test('the impact record lists gifts in the order given, with the factors', async () => {
  const [book, toy] = [
    await giver.postReserved(seeker, { category: 'books' }),
    await giver.postReserved(seeker, { category: 'toys', title: 'Kite' }),
  ];
  const { givenAt } = await dataOf(give(toy));
  await give(book);
  const { gifts, factors } = await dataOf(giver.get('/me/impact'));
  expect(gifts).toMatchObject([
    { itemId: toy.id, title: 'Kite', category: 'toys', givenAt },
    { itemId: book.id },
  ]);
  expect(factors.map(Object.values).join(' ')).toBe(
    'food,2,1 furniture,50,20 electronics,60,2 clothing,10,0.5 books,1,0.4 toys,5,0.5 other,5,1',
  );
});

describe('celebrations', () => {
  const claim = async (claimId: string, givenCount: number) =>
    (await dataOf(giver.post('/me/celebration', { claimId, givenCount })))
      .granted;

  test('celebratedCount only rises, and never passes the given count', async () => {
    const celebrate = async (celebratedCount: number) =>
      (await dataOf(giver.patch('/me', { celebratedCount }))).celebratedCount;
    expect(await celebrate(1)).toBe(0);
    await giver.postGiven(seeker);
    await giver.postGiven(seeker);
    expect([
      await celebrate(1),
      await celebrate(0),
      await celebrate(1e30),
      await celebrate(1),
    ]).toEqual([1, 1, 2, 2]);
  });

  test('one device wins each badge, and wins again when it retries', async () => {
    expect([await claim('early', 0), await claim('early', 1)]).toEqual([
      false,
      false,
    ]);
    await giver.postGiven(seeker);
    const devices = ['phone', 'tablet', 'laptop'];
    const verdicts = await Promise.all(devices.map(device => claim(device, 1)));
    expect(verdicts.filter(Boolean)).toHaveLength(1);
    expect(await Promise.all(devices.map(device => claim(device, 1)))).toEqual(
      verdicts,
    );

    for (let count = 2; count <= 5; count++) {
      await giver.postGiven(seeker);
      expect(await claim(`at-${count}`, count)).toBe(count === 5);
    }
    expect((await giver.get('/me')).data.celebratedCount).toBe(5);
  });
});
