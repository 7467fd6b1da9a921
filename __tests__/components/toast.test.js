import { act, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import AppToast from '../../src/components/AppToast';
import BottomSheet from '../../src/components/sheets/BottomSheet';
import { createI18n } from '../../src/i18n';
import { showToast } from '../../src/utils/toast';

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Renders an open sheet, and returns the function that closes it. */
async function renderSheet() {
  const i18n = await createI18n('en');
  jest.useFakeTimers();
  const buildTree = isOpen => (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <AppToast />
        <BottomSheet isOpen={isOpen} title="Customer" />
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
  render(buildTree(true));
  return () => screen.rerender(buildTree(false));
}

afterEach(() => jest.useRealTimers());

test('shows a toast inside an open sheet', async () => {
  await renderSheet();

  act(() => showToast('Saved'));

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Saved'),
  ).toBeOnTheScreen();
});

test('keeps a toast visible when its sheet closes', async () => {
  const closeSheet = await renderSheet();
  act(() => showToast('Saved'));

  closeSheet();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
