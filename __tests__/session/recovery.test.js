import { render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import ErrorBoundary from '../../src/components/ErrorBoundary';
import { createI18n } from '../../src/i18n';
import { createSignedInPhone, press } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('start-up', () => {
  test.each([
    [
      'the keychain fails',
      'tokenStore',
      'getToken',
      () => Promise.reject(new Error('E_CRYPTO_FAILED')),
    ],
    [
      'the keychain never answers',
      'tokenStore',
      'getToken',
      () => new Promise(() => {}),
    ],
    [
      'the storage fails',
      'storage',
      'getItem',
      () => Promise.reject(new Error('SQLITE_CORRUPT')),
    ],
  ])('opens sign-in when %s', async (_description, adapter, method, read) => {
    const phone = await createSignedInPhone();
    phone.platform[adapter][method] = read;

    phone.start();

    expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  });

  test('gives the crash reporter the user id', async () => {
    const { platform, user, start } = await createSignedInPhone();

    start();

    await waitFor(() =>
      expect(platform.crashReporter.setUserId).toHaveBeenLastCalledWith(
        user.id,
      ),
    );
  });
});

describe('a render error', () => {
  async function renderBrokenScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const state = {
      error: new Error('lines is undefined'),
      onError: jest.fn(),
    };
    function Invoice() {
      if (state.error) {
        throw state.error;
      }
      return <Text>INV-0001</Text>;
    }
    render(
      <I18nextProvider i18n={await createI18n('en')}>
        <ErrorBoundary onError={state.onError}>
          <Invoice />
        </ErrorBoundary>
      </I18nextProvider>,
    );
    return state;
  }

  test('is reported', async () => {
    const { error, onError } = await renderBrokenScreen();

    expect(onError).toHaveBeenCalledWith(error);
  });

  test('shows a recovery screen that reopens the app', async () => {
    const state = await renderBrokenScreen();
    state.error = null;

    await press('Reopen Marsa');

    expect(screen.getByText('INV-0001')).toBeOnTheScreen();
  });
});
