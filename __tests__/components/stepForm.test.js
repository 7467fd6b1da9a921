import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createSignedInPhone, press } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test("Android's back button returns to the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const phone = await createSignedInPhone();
  phone.start();
  await press('Services', 'tab');
  await press(/^Licence renewal/);
  await press('Start request');
  jest.replaceProperty(Platform, 'OS', 'android');
  await press('Continue');
  await screen.findByText('Step 2 of 3');

  act(() => {
    addListener.mock.lastCall[1]();
  });

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
