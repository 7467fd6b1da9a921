import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  createSignedInPhone,
  fill,
  press,
} from '../support/renderApp';

async function requestCode(phone) {
  phone.start();
  await fill('E-mail', ' Layla@Example.com');
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  return phone.server.codes.get('layla@example.com');
}

test('signs in with a pasted code that contains a space', async () => {
  const phone = await createPhone();
  const code = await requestCode(phone);

  await fill('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Welcome to Marsa')).toBeOnTheScreen();
});

test("shows the server's field message for a wrong code", async () => {
  const phone = await createPhone();
  const code = await requestCode(phone);

  await fill('6-digit code', code === '000000' ? '000001' : '000000');

  expect(
    await screen.findByText("That code isn't right. Check the latest e-mail."),
  ).toBeOnTheScreen();
});

test('signs in with a code that is pasted after a wrong one', async () => {
  const phone = await createPhone();
  const code = await requestCode(phone);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await fill('6-digit code', wrongCode);
  await screen.findByText(/That code isn't right/);

  await fill('6-digit code', wrongCode + code);

  expect(await screen.findByText('Welcome to Marsa')).toBeOnTheScreen();
});

test('returns to sign-in on a 401', async () => {
  const phone = await createSignedInPhone();
  phone.server.sessions.clear();

  phone.start();

  expect(
    await screen.findByText(
      'Your session has ended. Sign in again to continue.',
    ),
  ).toBeOnTheScreen();
});

test('removes the token from the keychain on sign-out', async () => {
  const phone = await createSignedInPhone();
  phone.start();
  await press(/Switch company/);
  await screen.findByText('Your companies');
  await press('Account');
  await press(/Sign out/);
  await screen.findByText('Sign out?');

  await press('Sign out');

  await waitFor(async () =>
    expect(await phone.platform.tokenStore.getToken()).toBeNull(),
  );
});
