import {
  distanceMetres,
  pointAt,
  publicPointOf,
} from '@item-sharing/shared/rules';
import type { Item } from '@item-sharing/shared/schemas';
import Sqlite from 'better-sqlite3';
import { beforeAll, describe, expect, it } from 'vitest';
import { dataFolderAt } from '../../src/data-folder';
import { DAY_MS } from '../../src/time';
import {
  dataOf,
  PARIS,
  refused,
  serverForSuite,
  type TestUser,
} from '../support';

const server = serverForSuite();
const HERE = `lat=${PARIS.lat}&lng=${PARIS.lng}`;

let giver: TestUser;
let seeker: TestUser;
let chair: Item;

const titles = async (query: string, user = seeker) =>
  (await user.all(`/items?${query}`, 2)).map(item => item.title);

function change(sql: string, ...values: unknown[]) {
  const sqlite = new Sqlite(dataFolderAt(server.dataDir).databaseFile);
  sqlite.prepare(sql).run(...values);
  sqlite.close();
}

beforeAll(async () => {
  [giver, seeker] = [await server.signUp(), await server.signUp()];
  const north = (km: number) => pointAt(PARIS, km * 1000, 0);
  const lamp = await giver.postItem({
    title: 'Lamp',
    category: 'other',
    ...north(400),
  });
  chair = await giver.postItem({
    title: 'Chair',
    description: 'En hêtre',
    ...north(1),
  });
  await giver.postItem({ title: 'Kite', category: 'toys', ...north(30) });
  await giver.postItem({ title: 'Atlas', category: 'books', ...north(5) });
  change(
    'UPDATE items SET created_at = created_at - ? WHERE id = ?',
    8 * DAY_MS,
    lamp.id,
  );
  change(
    'UPDATE items SET created_at = created_at - ? WHERE id = ?',
    2 * DAY_MS,
    chair.id,
  );
});

describe('GET /items', () => {
  it.each([
    ['', ['Chair', 'Atlas', 'Kite', 'Lamp']],
    ['section=nearby&radiusKm=50', ['Chair']],
    ['section=area&radiusKm=1', ['Chair', 'Atlas']],
    ['section=recent', ['Atlas']],
    ['section=recent&radiusKm=3', []],
    ['section=recent&radiusKm=50&postedWithin=7d', ['Atlas', 'Kite']],
    ['sort=newest', ['Atlas', 'Kite', 'Chair', 'Lamp']],
    ['postedWithin=7d', ['Chair', 'Atlas', 'Kite']],
    ['categories=toys,books,toys', ['Atlas', 'Kite']],
    ['categories=&q=', ['Chair', 'Atlas', 'Kite', 'Lamp']],
    ['q=HETRE+chair&section=area&categories=furniture', ['Chair']],
  ])('answers "%s" with %j', async (query, expected) => {
    expect(await titles(`${HERE}&${query}`)).toEqual(expected);
  });

  it("takes the account's radius when none is given", async () => {
    const user = await server.signUp();
    await dataOf(user.patch('/me', { radiusKm: 40 }));
    expect(await titles(`${HERE}&section=recent`, user)).toEqual([
      'Atlas',
      'Kite',
    ]);
  });

  it('lists the newest first without a position, and takes 0, 0 as one', async () => {
    expect(await titles('sort=distance')).toEqual([
      'Atlas',
      'Kite',
      'Chair',
      'Lamp',
    ]);
    expect(await titles('lat=0&lng=0')).toEqual([
      'Chair',
      'Atlas',
      'Kite',
      'Lamp',
    ]);
  });

  it('shows a card with the public point, to the last digit, and nothing private', async () => {
    const [card] = await dataOf(giver.get(`/items?${HERE}&limit=1`));
    expect(chair).toMatchObject({ ...card, createdAt: chair.createdAt });
    expect(card).not.toHaveProperty('pickupInstructions');
    expect(
      distanceMetres(publicPointOf(card), pointAt(PARIS, 1000, 0)),
    ).toBeGreaterThan(199);
  });

  it('gives the same page to many requests at once, which share threads', async () => {
    const path = `/items?${HERE}`;
    const alone = await dataOf(seeker.get(path));
    const together = await Promise.all(
      Array.from({ length: 30 }, () => dataOf(seeker.get(path))),
    );
    expect(together).toEqual(Array(30).fill(alone));
  });

  it('hides each side of a block from the other', async () => {
    const blocker = await server.signUp();
    const vase = await blocker.postItem({ title: 'Vase' });
    await dataOf(blocker.post('/blocks', { userId: giver.id }));
    expect(await titles(HERE, blocker)).toEqual(['Vase']);
    expect(await titles(HERE, giver)).not.toContain('Vase');
    expect(await titles('q=vase')).toEqual(['Vase']);

    await dataOf(blocker.post(`/items/${vase.id}/withdraw`));
    expect(await titles('q=vase')).toEqual([]);
  });

  it.each([
    ['section=nearby', 'location_required'],
    ['section=recent', 'location_required'],
    ['lat=48', 'invalid_request'],
    ['lat=91&lng=0', 'invalid_request'],
    ['categories=boats', 'invalid_request'],
    ['limit=101', 'invalid_request'],
    ['cursor=nonsense', 'invalid_request'],
    [
      `cursor=${Buffer.from('newest NaN 1').toString('base64url')}`,
      'invalid_request',
    ],
    [`q=${'x'.repeat(101)}`, 'text_too_long'],
  ] as const)('refuses %s', async (query, code) => {
    expect(await seeker.get(`/items?${query}`)).toMatchObject(
      refused(400, code),
    );
  });

  it('refuses a cursor from the other order', async () => {
    const { nextCursor } = await seeker.get(`/items?${HERE}&limit=1`);
    expect(
      await seeker.get(`/items?${HERE}&sort=newest&cursor=${nextCursor}`),
    ).toMatchObject(refused(400, 'invalid_request', 'cursor'));
  });
});

describe('GET /places', () => {
  it('answers with places, best first', async () => {
    const [first] = await dataOf(
      seeker.get(`/places?q=londres&language=es&${HERE}`),
    );
    expect(first).toEqual({
      name: 'London',
      region: 'England',
      country: 'Reino Unido',
      lat: expect.closeTo(51.5, 1),
      lng: expect.closeTo(-0.13, 1),
    });
  });

  it('refuses an overlong query', async () => {
    expect(await seeker.get(`/places?q=${'x'.repeat(101)}`)).toMatchObject(
      refused(400, 'text_too_long', 'q'),
    );
  });
});
