import { randomUUID } from 'node:crypto';
import type { Item, NewItem, SignedIn } from '@item-sharing/shared/schemas';
import sharp from 'sharp';
import { Client, dataOf } from './client';
import { connectSocket } from './socket';

export const PARIS = { lat: 48.8566, lng: 2.3522 };
export const PASSWORD = 'correct horse';

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#c86432' } });

export class TestUser extends Client {
  readonly id: string;
  readonly email: string;
  private photoKey?: string;

  constructor(
    server: { url: string },
    readonly session: SignedIn,
  ) {
    super(server, session.accessToken);
    this.id = session.user.id;
    this.email = session.user.email;
  }

  upload(bytes: Buffer, type = 'image/jpeg') {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)], { type }), 'photo.jpg');
    return this.post('/media', form);
  }

  async uploadPhoto(): Promise<string> {
    return (await dataOf(this.upload(await picture().jpeg().toBuffer()))).key;
  }

  /** A valid body for POST /items. */
  async draft(changes: Partial<Record<keyof NewItem, unknown>> = {}) {
    this.photoKey ??= await this.uploadPhoto();
    return {
      clientId: randomUUID(),
      title: 'Oak chair',
      category: 'furniture',
      photoKeys: [this.photoKey],
      ...PARIS,
      ...changes,
    };
  }

  async postItem(changes?: Partial<NewItem>): Promise<Item> {
    return dataOf(this.post('/items', await this.draft(changes)));
  }

  /** Opens the conversation about an item, and returns its id. */
  async askFor(item: { id: string }): Promise<string> {
    return (await dataOf(this.post('/conversations', { itemId: item.id }))).id;
  }

  /** Posts an item that the seeker asks for, and reserves it for them. */
  async postReserved(
    seeker: TestUser,
    changes?: Partial<NewItem>,
  ): Promise<Item> {
    const item = await this.postItem(changes);
    await seeker.askFor(item);
    return dataOf(
      this.post(`/items/${item.id}/reserve`, { userId: seeker.id }),
    );
  }

  async postGiven(seeker: TestUser, changes?: Partial<NewItem>): Promise<Item> {
    const item = await this.postReserved(seeker, changes);
    return dataOf(this.post(`/items/${item.id}/give`, { userId: seeker.id }));
  }

  /** The item as this user sees it, or undefined when they cannot. */
  async see(item: { id: string }): Promise<Item | undefined> {
    return (await this.get(`/items/${item.id}`)).data;
  }

  async discovers(item: { id: string }) {
    return (await this.all('/items')).some(({ id }) => id === item.id);
  }

  connect() {
    return connectSocket(this.server.url, {
      auth: { token: this.accessToken },
    });
  }
}

export async function signUp(
  server: { url: string },
  displayName = 'Test user',
) {
  const credentials = {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
  };
  const session = await dataOf(
    new Client(server).post('/auth/signin', { ...credentials, create: true }),
  );
  const user = new TestUser(server, session);
  await dataOf(user.patch('/me', { displayName }));
  return user;
}
