import { act, screen, waitFor } from '@testing-library/react-native';
import { createSignedInPhone, fill, press } from '../support/renderApp';

/** Opens Account from the company picker, where a user without an active company starts. */
async function openAccount() {
  const phone = await createSignedInPhone();
  const { platform, server, user } = phone;
  await platform.storage.removeItem(`user:${user.id}:activeCompanyId`);
  server.overrides.set('updateProfile', body => [200, { ...user, ...body }]);
  phone.start();
  await press('Account');
  return phone;
}

const listProfileUpdates = server =>
  server.requests
    .filter(({ operationId }) => operationId === 'updateProfile')
    .map(({ body }) => body);

test('shows a saved name', async () => {
  await openAccount();
  await press('Name: Add your name');
  await fill('Name', ' Layla Mansour ');

  await press('Save');

  expect(await screen.findByText('Layla Mansour')).toBeOnTheScreen();
});

test('sends a language chosen offline to the server after reconnecting', async () => {
  const { platform, server } = await openAccount();
  act(() => platform.connectivity.setOnline(false));
  await press(/^Language/);
  await press(/العربية/, 'radio');
  await screen.findByText('الحساب');

  act(() => platform.connectivity.setOnline(true));

  await waitFor(() =>
    expect(listProfileUpdates(server)).toEqual([{ language: 'ar' }]),
  );
});

test('signs out without waiting for a hanging server, and deletes downloads', async () => {
  const { platform, server } = await openAccount();
  server.overrides.set('signOut', () => new Promise(() => {}));
  await press('Sign out');

  await press('Sign out');

  await waitFor(
    () => expect(platform.files.clearTemporary).toHaveBeenCalled(),
    { timeout: 10000 },
  );
});

test('asks for the right address before closing the account', async () => {
  await openAccount();
  await press('Close account');
  await fill('E-mail', 'other@example.com');

  await press('Close my account');

  expect(
    await screen.findByText('Type the e-mail that you sign in with'),
  ).toBeOnTheScreen();
});
