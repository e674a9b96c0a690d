import { execFileSync } from 'node:child_process';
import type { Conversation, Message } from '@item-sharing/shared/schemas';
import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  northOf,
  PARIS,
  test,
  type Api,
} from './support';
import { button, field, say } from './support/controls';

const thread = (page: Page) => page.getByRole('log', { name: 'Messages' });

async function twoInAChat(api: Api) {
  const [giver, seeker] = await Promise.all(
    ['Marie', 'Tom'].map(name => api.createAccount(name)),
  );
  const item = await api.postItem(giver, { pickupInstructions: 'Ring twice' });
  const { id } = await api.startChat(seeker, item);
  const texts = async () =>
    (await api.call<Message[]>(seeker, 'GET', `/conversations/${id}/messages`))
      .map(({ text }) => text)
      .reverse();
  return { giver, seeker, item, id, path: `chats/${id}`, texts };
}

test('acceptance check 6, chat: the seeker asks for it and sends "Hi", and the giver sees it in real time', async ({
  api,
  openWindow,
}) => {
  const giver = await api.createAccount('Marie');
  const item = await api.postItem(giver);
  const marie = await openWindow(giver, { path: 'chats' });
  await expect(marie.getByText('No chats yet')).toBeVisible();
  const tom = await openWindow(await api.createAccount('Tom'), {
    path: `items/${item.id}`,
    position: northOf(PARIS, 1000),
  });

  await button(tom, 'Ask for it').click();
  await field(tom, 'Message').fill('Hi');
  await button(tom, 'Send').click();

  const row = button(marie, /^Tom, Oak chair, 1 unread message, Hi/);
  await expect(row).toBeVisible();
  await expectAccessible(marie);
  await marie.reload();
  await expect(marie.getByLabel('Chats, 1 unread message')).toBeVisible();
  await row.click();
  await expect(marie.getByRole('article', { name: 'Tom: Hi' })).toBeVisible();

  await say(marie, '<b>Hello</b> Tom');
  await expect(thread(tom).getByText('<b>Hello</b> Tom')).toBeVisible();
  await expect(thread(tom).getByText('Today')).toBeVisible();
  await expectAccessible(tom);
  await marie.goBack();
  await expect(button(marie, /^Tom, Oak chair, You: <b>/)).toBeVisible();
  await expect(marie.getByLabel(/unread/)).toHaveCount(0);
});

test('acceptance check 11, offline: a message is pending, then delivered once, and missed ones arrive', async ({
  api,
  openWindow,
}) => {
  const { giver, seeker, path, texts } = await twoInAChat(api);
  const marie = await openWindow(giver, { path });
  const tom = await openWindow(seeker, { path });
  await say(tom, 'Hi');
  await expect(thread(marie).getByText('Hi')).toBeVisible();

  await tom.context().setOffline(true);
  await expect(tom.getByText('You’re offline').last()).toBeVisible();
  await say(tom, 'On my way');
  await say(tom, 'Five minutes');
  await expect(thread(tom).getByText('Pending')).toHaveCount(2);
  await say(marie, 'Are you coming?');
  await expect.poll(texts).toEqual(['Hi', 'Are you coming?']);

  await tom.context().setOffline(false);
  await expect(thread(marie).getByText('Five minutes')).toBeVisible({
    timeout: 30_000,
  });
  await expect(thread(tom).getByText('Pending')).toHaveCount(0);
  await expect(thread(tom).getByRole('article')).toHaveText([
    'Five minutes',
    'On my way',
    'Are you coming?',
    'Hi',
  ]);
  expect(await texts()).toEqual([
    'Hi',
    'Are you coming?',
    'On my way',
    'Five minutes',
  ]);
});

test('reserving from the chat reaches the seeker live, and leads them to the instructions', async ({
  api,
  openWindow,
}) => {
  const { giver, seeker, path } = await twoInAChat(api);
  const marie = await openWindow(giver, { path });
  const tom = await openWindow(seeker, { path });
  await expect(button(tom, /Oak chair.*Available/)).toBeVisible();

  await button(marie, 'Reserve for this person').click();
  await expect(marie.getByText('Reserved for Tom')).toBeVisible();
  await expect(button(marie, 'Mark as given')).toBeVisible();
  await expect(tom.getByText('Reserved for you')).toBeVisible();
  await button(tom, 'See pickup instructions').click();
  await expect(tom.getByText('Ring twice')).toBeVisible();

  await button(marie, 'Cancel reservation').click();
  await expect(tom.getByText('Ring twice')).toBeHidden();
});

test('a message stays unread while its chat is covered by another screen', async ({
  api,
  openWindow,
}) => {
  const { giver, seeker, id, path } = await twoInAChat(api);
  const unread = async () =>
    (await api.call<Conversation>(giver, 'GET', `/conversations/${id}`)).unread;
  const marie = await openWindow(giver, { path });
  await button(marie, /Oak chair/).click();
  await expect(button(marie, 'Edit')).toBeVisible();

  await say(await openWindow(seeker, { path }), 'Still there?');
  await expect(marie.getByRole('article', { includeHidden: true })).toHaveCount(
    1,
  );
  expect(await unread()).toBe(1);
  await marie.goBack();
  await expect.poll(unread).toBe(0);
});

test('typed text survives leaving the chat, Shift+Enter breaks the line, and too much is not sent', async ({
  api,
  openWindow,
}) => {
  const { seeker, path, texts } = await twoInAChat(api);
  const page = await openWindow(seeker, { path });
  await say(page, 'a'.repeat(2001));
  await expect(page.getByText('Use at most 2,000 characters.')).toBeVisible();

  await field(page, 'Message').fill('Hello');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Marie');
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Hello\nMarie');
  await field(page, 'Message').press('Enter');
  await expect.poll(texts).toEqual(['Hello\nMarie']);
});

test('older messages load on scrolling up, and one past the rate limit can be discarded', async ({
  api,
  openWindow,
}) => {
  const { giver, seeker, path, texts } = await twoInAChat(api);
  const marie = await openWindow(giver, { path });
  await say(marie, 'The very first');
  await expect.poll(texts).toHaveLength(1);
  const tom = await openWindow(seeker, { path });
  await expect(thread(tom)).toBeVisible();
  // Written offline, they go out in one burst however slow the machine is.
  await tom.context().setOffline(true);
  for (let count = 1; count <= 31; count++) await say(tom, `Line ${count}`);
  await tom.context().setOffline(false);

  await expect(tom.getByText(/Not sent\. Too many tries/)).toBeVisible({
    timeout: 30_000,
  });
  await button(tom, 'Discard').click();
  await expect(thread(tom).getByText('Line 31')).toBeHidden();

  const later = await openWindow(giver, { path });
  await expect(thread(later).getByText('Line 30')).toBeInViewport();
  await thread(later).hover();
  await expect(async () => {
    await later.mouse.wheel(0, -2000);
    await expect(thread(later).getByText('The very first')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a blocked conversation is read-only', async ({ api, openWindow }) => {
  const { giver, seeker, path } = await twoInAChat(api);
  await api.call(giver, 'POST', '/blocks', { userId: seeker.id });
  const page = await openWindow(seeker, { path });
  await expect(
    page.getByText('This chat is closed to new messages.'),
  ).toBeVisible();
  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
});

test('a suspended user is told why they can neither chat nor post', async ({
  api,
  openWindow,
  server,
}) => {
  const { giver, seeker, path } = await twoInAChat(api);
  const page = await openWindow(seeker, { path });
  await expect(field(page, 'Message')).toBeVisible();

  execFileSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'servers/api/src/admin.ts',
      'grant-moderator',
      giver.email,
    ],
    {
      cwd: new URL('../../..', import.meta.url),
      env: {
        ...process.env,
        DATA_DIR: server.dataDir,
        DATABASE_URL: undefined,
      },
    },
  );
  await api.call(giver, 'POST', '/reports', {
    targetType: 'user',
    targetId: seeker.id,
    reason: 'spam',
  });
  const [report] = await api.call<{ id: string }[]>(
    giver,
    'GET',
    '/moderation/reports',
  );
  await api.call(giver, 'POST', `/moderation/reports/${report.id}/action`, {
    action: 'suspend_user',
  });

  await say(page, 'Hi');
  await expect(
    page.getByText('Not sent. Your account is suspended'),
  ).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^Your account is suspended/)).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
  await page.goto('/app/post');
  await expect(page.getByText('Your account is suspended')).toBeVisible();
});
