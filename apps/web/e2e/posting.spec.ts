import { randomBytes } from 'node:crypto';
import type { Item, ItemSummary } from '@item-sharing/shared/schemas';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  expect,
  expectAccessible,
  LYON,
  northOf,
  PARIS,
  photo,
  test,
  type Api,
  type Neighbour,
} from './support';
import { addPhotos, button, field, storedText } from './support/controls';

const jpeg = (buffer: Buffer) => ({
  name: 'picture.jpg',
  mimeType: 'image/jpeg',
  buffer,
});
const photoTiles = (page: Page) => button(page, /^Remove photo/);
const posts = (url: URL) => url.pathname === '/items' && url.search === '';

async function ownItems(api: Api, owner: Neighbour) {
  const summaries = await api.call<ItemSummary[]>(owner, 'GET', '/me/items');
  return Promise.all(
    summaries.map(({ id }) => api.call<Item>(owner, 'GET', `/items/${id}`)),
  );
}

async function fillDraft(page: Page, title = 'Oak chair') {
  await addPhotos(page, await photo(1), await photo(2));
  await expect(photoTiles(page)).toHaveCount(2);
  await field(page, 'Title').fill(title);
  await page.getByRole('radio', { name: 'Furniture' }).click();
}

async function publish(page: Page, title = 'Oak chair', label = 'Publish') {
  await button(page, label).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** The server posts the item, and the app never hears of it. */
async function publishAndLoseAnswer(page: Page) {
  await page.route(posts, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Publish').click();
  await expect(button(page, 'Try again')).toBeVisible();
}

const storedPhotoCount = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const opening = indexedDB.open('draft-photos');
        opening.onsuccess = () => {
          const [name] = opening.result.objectStoreNames;
          const counting = opening.result
            .transaction(name)
            .objectStore(name)
            .count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test('acceptance check 2, posting: the item is available in My items, and Nearby for someone 1 km away', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie');
  const page = await openWindow(giver, { position: PARIS, path: 'post' });
  await fillDraft(page);
  await expectAccessible(page);
  await publish(page);
  await expect(page.getByText('1 / 2')).toBeVisible();

  await page.goto('/app/profile');
  await expect(page.getByRole('button', { name: /Oak chair/ })).toContainText(
    'Available',
  );
  await page.goto('/app/post');
  await expect(field(page, 'Title')).toHaveValue('');

  const neighbour = await openWindow(await api.createAccount('Tom'), {
    position: northOf(PARIS, 1000),
  });
  await neighbour.getByRole('tab', { name: /Nearby/ }).click();
  await expect(
    neighbour.getByRole('button', { name: /Oak chair/ }),
  ).toContainText(/(0\.[5-9]|1\.[0-5])\skm/);
});

test('an incomplete form says what each field lacks, and a title holds 60 emoji but not 61', async ({
  api,
  openWindow,
}) => {
  const page = await openWindow(await api.createAccount('Marie'), {
    path: 'post',
  });
  await button(page, 'Publish').click();
  for (const problem of [
    'Add between 1 and 6 photos.',
    'Use at least 3 characters.',
    'Choose a category.',
    'Say where the item is.',
  ]) {
    await expect(page.getByText(problem)).toBeVisible();
  }

  await fillDraft(page, '🪑'.repeat(61));
  await expect(page.getByText('Use at most 60 characters.')).toBeVisible();
  await field(page, 'Title').fill('🪑'.repeat(60));
  await expect(page.getByText('60 / 60')).toBeVisible();
  await page.getByLabel('Search for a place').fill('lyon');
  await button(page, /^Lyon/).first().click();
  await publish(page, '🪑'.repeat(60));
});

test('a draft survives a failed upload and a reload, and uploads each photo once', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie', { home: PARIS });
  const page = await openWindow(giver, { path: 'post' });
  let uploads = 0;
  await page.route('**/media', route =>
    ++uploads === 2 ? route.abort() : route.continue(),
  );
  await fillDraft(page);
  await field(page, 'Pickup instructions').fill('Ring twice');

  await button(page, 'Publish').click();
  await expect(
    page.getByText(/can’t be reached.*Nothing you entered is lost/),
  ).toBeVisible();
  await expect(button(page, 'Try again')).toBeInViewport();

  await page.reload();
  await expect(photoTiles(page)).toHaveCount(2);
  await publish(page);
  expect(uploads).toBe(3);
  expect(await ownItems(api, giver)).toMatchObject([
    { pickupInstructions: 'Ring twice', photoUrls: { length: 2 } },
  ]);
  await expect.poll(() => storedPhotoCount(page)).toBe(0);
  expect(await storedText(page)).not.toContain('Ring twice');
});

test('an old draft whose upload the server has forgotten is uploaded again', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie', { home: PARIS });
  const page = await openWindow(giver, { path: 'post' });
  await page.route(
    '**/media',
    route => route.fulfill({ json: { data: { key: 'forgotten', url: '' } } }),
    { times: 1 },
  );
  await fillDraft(page);
  await publish(page);
  expect(await ownItems(api, giver)).toMatchObject([
    { photoUrls: { length: 2 } },
  ]);
});

test('a lost answer does not post twice, and keeps the edits made since', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie', { home: PARIS });
  const page = await openWindow(giver, { path: 'post' });
  await fillDraft(page);
  await publishAndLoseAnswer(page);

  await page.reload();
  await field(page, 'Title').fill('Oak chair with a cushion');
  await button(page, 'Remove photo 1').click();
  await publish(page, 'Oak chair with a cushion');
  expect(await ownItems(api, giver)).toMatchObject([
    { title: 'Oak chair with a cushion', photoUrls: { length: 1 } },
  ]);
});

test('a location corrected after a lost answer leaves one available item, at the new place', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie', { home: PARIS });
  const page = await openWindow(giver, { path: 'post' });
  await fillDraft(page);
  await publishAndLoseAnswer(page);

  await button(page, 'Change').click();
  await page.getByLabel('Search for a place').fill('lyon');
  await button(page, /^Lyon/).first().click();
  await publish(page);
  const available = (await ownItems(api, giver)).filter(
    ({ state }) => state === 'available',
  );
  expect(available).toMatchObject([{ publicLat: expect.closeTo(LYON.lat, 1) }]);
});

test('a text file named .jpg is refused, and a large sideways portrait comes out upright and small', async ({
  api,
  openWindow,
  request,
}) => {
  const giver = await api.createAccount('Marie', { home: PARIS });
  const page = await openWindow(giver, { path: 'post' });
  const noise = sharp(randomBytes(2400 * 1800 * 3), {
    raw: { width: 2400, height: 1800, channels: 3 },
  });
  const sideways = await noise
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect(sideways.length).toBeGreaterThan(2 * 1024 * 1024);

  await addPhotos(page, jpeg(Buffer.from('Not a picture')), jpeg(sideways));
  await expect(
    page.getByText('That file isn’t a photo we can read.'),
  ).toBeVisible();
  await expect(photoTiles(page)).toHaveCount(1);
  await field(page, 'Title').fill('Oak chair');
  await page.getByRole('radio', { name: 'Other' }).click();
  await publish(page);

  const [item] = await ownItems(api, giver);
  const served = await (await request.get(item.photoUrls[0])).body();
  expect(await sharp(served).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('a seventh photo is left out, and a discarded draft leaves nothing on the device', async ({
  api,
  openWindow,
}) => {
  const page = await openWindow(await api.createAccount('Marie'), {
    path: 'post',
  });
  await addPhotos(
    page,
    ...(await Promise.all([1, 2, 3, 4, 5, 6, 7].map(photo))),
  );
  await expect(
    page.getByText('There was room for only 6 photos.'),
  ).toBeVisible();
  await expect(button(page, 'Choose photos')).toBeHidden();
  await field(page, 'Title').fill('Oak chair');
  await expect.poll(() => storedPhotoCount(page)).toBe(6);

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(photoTiles(page)).toHaveCount(0);
  await expect.poll(() => storedPhotoCount(page)).toBe(0);
  expect(await storedText(page)).not.toContain('Oak chair');
});

test('signing out wipes the draft and its photos', async ({
  api,
  openWindow,
}) => {
  const page = await openWindow(await api.createAccount('Marie'), {
    path: 'post',
  });
  await fillDraft(page);
  await expect.poll(() => storedPhotoCount(page)).toBe(2);

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedPhotoCount(page)).toBe(0);
  expect(await storedText(page)).not.toContain('Oak chair');
});

test('editing changes the text and the cover, and asks before unsaved changes are lost', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie');
  const item = await api.postItem(giver, {
    photos: 2,
    pickupInstructions: 'Ring twice',
  });
  const page = await openWindow(giver, { path: `items/${item.id}` });

  await button(page, 'Edit').click();
  await field(page, 'Title').fill('A mistake');
  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await button(page, 'Discard').click();

  await button(page, 'Edit').click();
  await expect(field(page, 'Title')).toHaveValue('Oak chair');
  await field(page, 'Title').fill('Walnut chair');
  await button(page, 'Make cover: photo 2').click();
  await addPhotos(page, await photo(5));
  await expectAccessible(page);
  await page.goBack();
  await button(page, 'Keep editing').click();
  await publish(page, 'Walnut chair', 'Save');

  const [first, second] = item.photoKeys!;
  expect(await ownItems(api, giver)).toMatchObject([
    {
      pickupInstructions: 'Ring twice',
      photoKeys: [second, first, expect.any(String)],
    },
  ]);
});

test('editing waits for the server rather than start from a cached copy without its instructions', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie');
  const item = await api.postItem(giver, {
    description: 'Solid and steady',
    pickupInstructions: 'Ring twice',
  });
  const page = await openWindow(giver, { path: `items/${item.id}/edit` });
  await expect.poll(() => storedText(page)).toContain('Solid and steady');

  const itemCall = (url: URL) => url.pathname === `/items/${item.id}`;
  await page.route(itemCall, route => route.abort());
  await page.reload();
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();

  await page.unroute(itemCall);
  await page.reload();
  await expect(field(page, 'Pickup instructions')).toHaveValue('Ring twice');
});

test('two tabs that opened the same draft publish two items', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie', { home: PARIS });
  const first = await openWindow(giver, { path: 'post' });
  await fillDraft(first, 'First thing');
  await expect.poll(() => storedText(first)).toContain('furniture');
  const second = await first.context().newPage();
  await second.goto('/app/post');
  await expect(photoTiles(second)).toHaveCount(2);

  await publish(first, 'First thing');
  await field(second, 'Title').fill('Second thing');
  await publish(second, 'Second thing');

  expect(await ownItems(api, giver)).toMatchObject([
    { title: 'Second thing' },
    { title: 'First thing' },
  ]);
});

test('posting from a town’s centre warns that the distances may mislead', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie', {
    home: PARIS,
    homeLabel: 'Paris',
  });
  const warning = 'may be far from the item';

  await expect(
    (await openWindow(giver, { path: 'post' })).getByText(warning),
  ).toBeVisible();

  const located = await openWindow(giver, { path: 'post', position: PARIS });
  await expect(
    located.getByText('Your position', { exact: true }),
  ).toBeVisible();
  await expect(located.getByText(warning)).toBeHidden();
});
