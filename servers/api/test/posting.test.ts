import { describe, expect, test } from 'vitest';
import { dataOf, refused, serverForSuite } from './support';

const server = serverForSuite();

describe('posting', () => {
  test.each([
    [{ title: 12345 }, 'invalid_request', 'title'],
    [{ title: undefined }, 'invalid_request', 'title'],
    [{ lat: '48.8' }, 'invalid_request', 'lat'],
    [{ lat: null }, 'invalid_request', 'lat'],
    [{ lat: 91 }, 'invalid_request', 'lat'],
    [{ lng: -180.1 }, 'invalid_request', 'lng'],
    [{ category: 'cars' }, 'invalid_request', 'category'],
    [{ photoKeys: 'key' }, 'invalid_request', 'photoKeys'],
    [{ title: 'a'.repeat(61) }, 'text_too_long', 'title'],
    [{ title: ' ab\0 ' }, 'text_too_short', 'title'],
    [{ description: 'a'.repeat(1001) }, 'text_too_long', 'description'],
    [{ availability: 'a'.repeat(201) }, 'text_too_long', 'availability'],
    [
      { pickupInstructions: 'a'.repeat(501) },
      'text_too_long',
      'pickupInstructions',
    ],
    [{ photoKeys: [] }, 'photo_count', 'photoKeys'],
    [{ photoKeys: ['../token-secret'] }, 'photo_unknown', 'photoKeys'],
  ] as const)(
    'bad input %# is refused, and leaves no item',
    async (fault, code, field) => {
      const user = await server.signUp();
      expect(await user.post('/items', await user.draft(fault))).toMatchObject(
        refused(400, code, field),
      );
      expect(await user.all('/me/items')).toEqual([]);
    },
  );

  test("takes six photos in their order, but not a seventh or someone else's", async () => {
    const [user, other] = await server.signUpMany(2);
    const keys = await Promise.all(
      Array.from({ length: 7 }, () => user.uploadPhoto()),
    );
    expect(
      await user.post('/items', await user.draft({ photoKeys: keys })),
    ).toMatchObject(refused(400, 'photo_count'));
    expect(
      await other.post('/items', await other.draft({ photoKeys: [keys[0]] })),
    ).toMatchObject(refused(400, 'photo_unknown'));
    const item = await user.postItem({ photoKeys: keys.slice(1) });
    expect(item.photoKeys).toEqual(keys.slice(1));
    expect(item.thumbnailUrl).toContain(keys[1]);
  });

  test.each([
    ['🎁'.repeat(60), '🎁'.repeat(60)],
    ['Oak\r\nchair', 'Oak chair'],
    [`  ${'é'.repeat(60)}\n`, 'é'.repeat(60)],
    ['La\0mp \ud83c', 'Lamp \ufffd'],
    [`<b>100%</b>'); --`, `<b>100%</b>'); --`],
  ])('the title %j is taken', async (typed, stored) => {
    const user = await server.signUp();
    expect((await user.see(await user.postItem({ title: typed })))?.title).toBe(
      stored,
    );
  });

  test('a retry never posts twice, but two users may share a clientId', async () => {
    const [user, other] = await server.signUpMany(2);
    const draft = await user.draft();
    const items = await Promise.all(
      [1, 2, 3].map(() => dataOf(user.post('/items', draft))),
    );
    expect(items).toEqual([items[0], items[0], items[0]]);
    expect(await user.all('/me/items')).toHaveLength(1);
    expect(
      (await other.postItem({ clientId: draft.clientId as string })).owner.id,
    ).toBe(other.id);
  });

  test('the limit of 20 holds under concurrent posts, and counts reserved items', async () => {
    const [user, seeker] = await server.signUpMany(2);
    const reserved = await user.postReserved(seeker);
    const drafts = await Promise.all(
      Array.from({ length: 30 }, () => user.draft()),
    );
    const answers = await Promise.all(
      drafts.map(draft => user.post('/items', draft)),
    );
    expect(
      answers.filter(({ error }) => error?.code === 'item_limit_reached'),
    ).toHaveLength(11);
    expect(await user.all('/me/items')).toHaveLength(20);

    const retried = drafts[answers.findIndex(({ status }) => status === 200)];
    expect((await user.post('/items', retried)).status).toBe(200);
    await user.post(`/items/${reserved.id}/give`, { userId: seeker.id });
    expect((await user.post('/items', await user.draft())).status).toBe(200);
  });
});

describe('editing', () => {
  test('changes what is sent, for search too, and never the location', async () => {
    const user = await server.signUp();
    const item = await user.postItem({
      description: 'Solid',
      pickupInstructions: 'Ring',
    });
    const photoKeys = [await user.uploadPhoto()];
    const edited = await dataOf(
      user.patch(`/items/${item.id}`, {
        title: 'Walnut stool',
        availability: '',
        photoKeys,
        lat: 0,
        lng: 0,
        state: 'given',
      }),
    );
    expect(edited).toEqual({
      ...item,
      title: 'Walnut stool',
      photoKeys,
      photoUrls: [expect.stringContaining(photoKeys[0])],
      thumbnailUrl: expect.stringContaining(photoKeys[0]),
    });
    expect(await user.all('/items?q=walnut+solid')).toMatchObject([
      { id: item.id },
    ]);
  });

  test("is refused for bad input, a closed item and someone else's", async () => {
    const [user, other] = await server.signUpMany(2);
    const [gift, item] = [await user.postGiven(other), await user.postItem()];
    expect(
      await user.patch(`/items/${item.id}`, { title: 'Stool', photoKeys: [] }),
    ).toMatchObject(refused(400, 'photo_count'));
    expect(
      await other.patch(`/items/${item.id}`, { title: 'Mine now' }),
    ).toMatchObject(refused(403, 'forbidden'));
    expect(await user.see(item)).toEqual(item);
    expect(
      await user.patch(`/items/${gift.id}`, { category: 'electronics' }),
    ).toMatchObject(refused(409, 'item_state_conflict'));
  });
});

describe('lists', () => {
  test("one's own items page newest first, and filter by state", async () => {
    const user = await server.signUp();
    const ids: string[] = [];
    for (let count = 0; count < 5; count++)
      ids.unshift((await user.postItem()).id);
    await user.post(`/items/${ids[2]}/withdraw`);

    expect((await user.all('/me/items', 2)).map(({ id }) => id)).toEqual(ids);
    expect((await user.get('/me/items?limit=5')).nextCursor).toBeNull();
    expect(await user.all('/me/items?state=withdrawn')).toMatchObject([
      { id: ids[2], title: 'Oak chair' },
    ]);
  });

  test.each([
    'cursor=nonsense',
    'limit=0',
    'limit=101',
    'limit=many',
    'state=lost',
  ])('%s is refused', async query => {
    const user = await server.signUp();
    expect(await user.get(`/me/items?${query}`)).toMatchObject(
      refused(400, 'invalid_request', query.split('=')[0]),
    );
  });

  test('a favourite stays listed, without its content, once it is withdrawn', async () => {
    const [giver, seeker] = await server.signUpMany(2);
    const item = await giver.postItem();
    const path = `/favourites/${item.id}`;
    expect([
      (await seeker.put(path)).status,
      (await seeker.put(path)).status,
    ]).toEqual([204, 204]);
    expect([
      (await seeker.see(item))?.isFavourite,
      (await giver.see(item))?.isFavourite,
    ]).toEqual([true, false]);

    await giver.post(`/items/${item.id}/withdraw`);
    expect(await seeker.all('/favourites')).toMatchObject([
      { id: item.id, state: 'withdrawn', title: '', thumbnailUrl: null },
    ]);
    expect((await seeker.delete(path)).status).toBe(204);
    expect(await seeker.all('/favourites')).toEqual([]);
    expect(await seeker.put(path)).toMatchObject(refused(404, 'not_found'));
  });
});
