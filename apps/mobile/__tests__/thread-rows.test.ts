import { threadRows } from '../src/screens/Chat/thread-rows';

const sent = (id: string, senderId: string, localTime: string) => ({
  id,
  clientId: id,
  conversationId: 'chat',
  senderId,
  text: id,
  sentAt: new Date(localTime).toISOString(),
});
const unsent = (clientId: string) => ({
  clientId,
  conversationId: 'chat',
  text: clientId,
});

it('marks each local day once, and the end of each run of messages', () => {
  const newestFirst = [
    sent('after a pause', 'tom', '2027-01-06T00:30'),
    sent('reply', 'tom', '2027-01-06T00:02'),
    sent('past midnight', 'marie', '2027-01-06T00:01'),
    sent('second', 'marie', '2027-01-05T23:59'),
    sent('first', 'marie', '2027-01-05T23:58'),
  ];
  expect(threadRows(newestFirst, [], 'tom')).toMatchObject([
    { opensDay: false, endsRun: true },
    { opensDay: false, endsRun: true },
    { opensDay: true, endsRun: true },
    { opensDay: false, endsRun: true },
    { opensDay: true, endsRun: false },
  ]);
});

it('puts unsent messages last, and shows one that is already in the thread once', () => {
  const rows = threadRows(
    [sent('a', 'tom', '2027-01-06T10:00')],
    ['a', 'b', 'c'].map(unsent),
    'tom',
  );
  expect(rows.map(({ kind, key }) => `${kind} ${key}`)).toEqual([
    'unsent c',
    'unsent b',
    'sent a',
  ]);
});
