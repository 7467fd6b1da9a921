import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from '../../src/screens/signedOut/useCountdown';

jest.useFakeTimers({ now: new Date('2027-06-01T06:00:00Z') });

test('counts the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(new Date('2027-06-01T06:00:20Z'));
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.secondsLeft).toBe(9);
});

test('counts down again after a restart', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(45000));

  act(() => result.current.restart());
  act(() => jest.advanceTimersByTime(2000));

  expect(result.current.secondsLeft).toBe(28);
});
