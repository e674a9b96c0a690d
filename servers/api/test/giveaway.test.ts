import { expect, test } from 'vitest';
import { dataOf, PARIS, serverForSuite } from './support';

const server = serverForSuite();

test('two people complete a giveaway, and it survives a restart', async () => {
  const [giver, seeker] = [
    await server.signUp('Giver'),
    await server.signUp('Seeker'),
  ];
  const discover = () =>
    seeker.all(`/items?section=nearby&lat=${PARIS.lat}&lng=${PARIS.lng}`);
  const item = await giver.postItem({ pickupInstructions: 'Second floor' });
  expect(await discover()).toMatchObject([
    { id: item.id, owner: { displayName: 'Giver', givenCount: 0 } },
  ]);

  const [giverSocket, seekerSocket] = [
    await giver.connect(),
    await seeker.connect(),
  ];
  await seekerSocket.send(await seeker.askFor(item), 'Hi');
  expect(await giverSocket.received('message')).toMatchObject([
    { text: 'Hi', senderId: seeker.id },
  ]);

  await dataOf(giver.post(`/items/${item.id}/reserve`, { userId: seeker.id }));
  expect((await seeker.get(`/items/${item.id}`)).data.pickupInstructions).toBe(
    'Second floor',
  );
  await dataOf(giver.post(`/items/${item.id}/give`, { userId: seeker.id }));
  expect(await seekerSocket.received('itemState')).toEqual([
    { itemId: item.id, state: 'reserved' },
    { itemId: item.id, state: 'given' },
  ]);

  await server.restart();
  expect(await discover()).toEqual([]);
  expect(await seeker.all('/me/collected')).toMatchObject([
    { id: item.id, state: 'given' },
  ]);
  expect((await seeker.get('/me')).data).toMatchObject({
    givenCount: 0,
    collectedCount: 1,
  });
  expect((await giver.get('/me')).data).toMatchObject({
    givenCount: 1,
    collectedCount: 0,
  });
});
