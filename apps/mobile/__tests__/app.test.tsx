// Walks the phone's own files, which the browser tests never load, through every screen against the real server.
import { join } from 'node:path';
import { timeoutManager } from '@tanstack/react-query';
import {
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import sharp from 'sharp';
import { callServer } from '@item-sharing/shared/services/transport.service';
import { spawnServer } from '@item-sharing/shared/test/spawn-server';
import { App } from '../App';

let mockServer: Awaited<ReturnType<typeof spawnServer>>;
jest.mock('../src/platform/server-address', () => ({
  get SERVER_ADDRESS() {
    return mockServer.url;
  },
}));

const PASSWORD = 'a long enough password';
const PARIS = { lat: 48.8566, lng: 2.3522 };

configure({ asyncUtilTimeout: 30_000 });
// The cache's day-long timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
beforeAll(async () => {
  mockServer = await spawnServer(join(__dirname, '../../..'));
});
afterAll(() => mockServer.stop());

async function neighbour(displayName: string) {
  let accessToken: string | undefined = undefined;
  const call = async (method: 'POST' | 'PATCH', path: string, body: object) =>
    (
      await callServer<{ data: Record<string, string> }>(
        method,
        mockServer.url + path,
        { body, accessToken },
      )
    ).data;
  ({ accessToken } = await call('POST', '/auth/signin', {
    email: `${displayName}@example.org`,
    password: PASSWORD,
    create: true,
  }));
  const { id } = await call('PATCH', '/me', {
    displayName,
    homeLat: PARIS.lat,
    homeLng: PARIS.lng,
    homeLabel: 'Paris',
  });

  async function post(title: string) {
    const jpeg = await sharp({
      create: { width: 8, height: 8, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();
    const body = new FormData();
    body.append('file', new Blob([jpeg]), 'photo.jpg');
    const upload = await fetch(`${mockServer.url}/media`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${accessToken}` },
    });
    const photoKeys = [(await upload.json()).data.key];
    return call('POST', '/items', {
      clientId: photoKeys[0],
      title,
      category: 'furniture',
      photoKeys,
      ...PARIS,
    });
  }
  return { id, call, post };
}

const press = async (name: string | RegExp) =>
  userEvent.press(
    (await screen.findAllByRole('button', { name, disabled: false })).at(-1)!,
  );
const openTab = async (name: RegExp) =>
  userEvent.press(await screen.findByLabelText(name));
const shows = (text: string | RegExp) =>
  waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

function restart() {
  screen.unmount();
  render(<App />);
}

async function signIn(email: string) {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
}

it('signs in, gives an item away and opens every screen', async () => {
  const [marie, tom] = [await neighbour('Marie'), await neighbour('Tom')];
  const chair = await marie.post('Oak chair');
  await tom.post('Floor lamp');
  await tom.call('POST', '/conversations', { itemId: chair.id });
  await marie.call('POST', `/items/${chair.id}/reserve`, { userId: tom.id });
  // The library's mock ignores the languages on offer.
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({ languageTag: 'en', isRTL: false });
  render(<App />);

  await press('Sign in');
  await shows(/^Enter an email address/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Enter an email address/),
  );
  await signIn('marie@example.org');

  await shows('From Paris');
  await press(/^Filters/);
  await shows('Posted within');
  await press('Done');
  await openTab(/^Post$/);
  await shows('Choose photos');
  await openTab(/^Chats/);
  await shows('No chats yet');
  await openTab(/^Profile$/);
  await press(/Oak chair/);
  await shows('Reserved for Tom');
  await press('Mark as given');
  await shows(/will earn you the Beginner badge/);
  await press('Mark as given');
  await shows('A first gift, and something takes root.');
  await press('Continue');

  // The header's back button is the system's, so each stack screen gets a fresh start.
  restart();
  await openTab(/^Profile$/);
  await press('Your impact');
  await shows('How we calculate');
  restart();
  await openTab(/^Profile$/);
  await press('Settings');
  await shows('Signed in as marie@example.org');
  restart();
  await press(/Floor lamp/);
  await shows(/500\sm circle/);
  await press('Ask for it');
  await userEvent.paste(await screen.findByLabelText('Message'), 'Hello');
  await press('Send');
  await shows('Hello');
});
