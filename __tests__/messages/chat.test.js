import { act, screen } from '@testing-library/react-native';
import { createSignedInPhone, fill, press } from '../support/renderApp';

async function openNewThread(
  company = { advisorId: 'sara', advisorName: 'Sara Khalil' },
) {
  const phone = await createSignedInPhone({ company });
  phone.start();
  await press('Support', 'tab');
  await press('New question');
  return phone;
}

async function sendAndFail(server, text) {
  const attemptCount = listSentIds(server).length;
  server.overrides.set('sendMessage', () => [500, {}]);
  if (text) {
    await fill('Write a message', text);
  }
  await press('Send');
  await screen.findByText(/Something went wrong/);
  expect(listSentIds(server)).toHaveLength(attemptCount + 1);
}

const listSentIds = server =>
  server.requests
    .filter(({ operationId }) => operationId === 'sendMessage')
    .map(({ body }) => body.id);

test('keeps the input when the server is unreachable', async () => {
  const { server } = await openNewThread();
  await fill('Write a message', 'Is rent exempt?');
  server.stop();

  await press('Send');

  expect(
    await screen.findByText(/You're offline. Your input is kept/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(
    'Is rent exempt?',
  );
});

test('a retry repeats the message id, and edited text gets a new one', async () => {
  const { server } = await openNewThread();

  await sendAndFail(server, 'Is rent exempt?');
  await sendAndFail(server);
  await sendAndFail(server, 'Is office rent exempt?');

  const [firstId, retryId, editedId] = listSentIds(server);
  expect(retryId).toBe(firstId);
  expect(editedId).not.toBe(firstId);
});

test('keeps unsent input after leaving the thread', async () => {
  await openNewThread();
  await fill('Write a message', 'Is rent exempt?');

  await press('Go back');
  await press('New question');

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(
    'Is rent exempt?',
  );
});

test('names the limit instead of sending 4,001 characters', async () => {
  await openNewThread();

  await fill('Write a message', 'x'.repeat(4001));

  expect(screen.getByText(/up to 4,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('says so when the company has no advisor yet', async () => {
  await openNewThread({ advisorId: null });

  expect(
    await screen.findByText('An advisor will join soon'),
  ).toBeOnTheScreen();
});

test('a live event updates the bell', async () => {
  const { server, platform, start } = await createSignedInPhone();
  start();
  await screen.findByRole('button', { name: 'Notifications' });
  server.overrides.set('countUnreadNotifications', () => [200, { count: 2 }]);

  const socket = platform.openSocket.mock.results.at(-1).value;
  await act(async () => socket.onmessage({ data: '{"type":"notifications"}' }));

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 unread' }),
  ).toBeOnTheScreen();
});
