import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import Restart from 'react-native-restart';
import { createConnectivity } from '../../src/platform/connectivity';
import { applyLayoutDirection } from '../../src/platform/locale';
import NativeDatePicker from '../../src/platform/NativeDatePicker';
import { tokenStore } from '../../src/platform/tokenStore';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  [false, null],
  [{ username: 'session', password: 'token' }, 'token'],
])('reads the keychain result %j as %j', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await tokenStore.getToken()).toBe(expected);
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reads the network state %j as online: %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(notify => notify(state));

  createConnectivity('https://api.marsa.example').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'restarts a left-to-right app for isRtl %s %i times',
  (isRtl, restartCount) => {
    jest.replaceProperty(I18nManager, 'isRTL', false);

    applyLayoutDirection(isRtl);

    expect(Restart.restart).toHaveBeenCalledTimes(restartCount);
  },
);

describe('the date picker on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('returns the calendar date whatever the time zone', () => {
    const onSelect = jest.fn();
    render(<NativeDatePicker value="2027-03-01" onSelect={onSelect} />);
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

    onValueChange({}, new Date('2027-04-01T00:00:00Z'));

    expect(onSelect).toHaveBeenCalledWith('2027-04-01');
  });

  test('does not reopen when its parent renders again', () => {
    const { rerender } = render(
      <NativeDatePicker value="2027-03-01" onSelect={() => {}} />,
    );

    rerender(<NativeDatePicker value="2027-03-01" onSelect={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
