import { render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Button from '../../src/components/Button';
import { useFilePicker } from '../../src/components/files/useFilePicker';
import { createI18n } from '../../src/i18n';
import { PlatformContext } from '../../src/platform/PlatformContext';
import { press } from '../support/renderApp';
import { SAMPLE_FILE } from '../support/testFiles';
import { createTestPlatform } from '../support/testPlatform';

function AttachButton(options) {
  const picker = useFilePicker(options);
  return (
    <>
      <Button label="Attach" onPress={picker.open} />
      {picker.sheets}
    </>
  );
}

async function openPicker(options) {
  const platform = createTestPlatform();
  const onPick = jest.fn();
  render(
    <PlatformContext value={platform}>
      <I18nextProvider i18n={await createI18n('en')}>
        <SafeAreaProvider initialMetrics={platform.safeAreaMetrics}>
          <AttachButton onPick={onPick} {...options} />
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformContext>,
  );
  await press('Attach');
  return { ...platform, onPick };
}

test('passes on a picked file', async () => {
  const { onPick } = await openPicker();

  await press('Choose a file');

  await waitFor(() => expect(onPick).toHaveBeenCalledWith(SAMPLE_FILE));
});

test.each([
  [{ sizeBytes: 12582912 }, /must be 10 MB or less/],
  [{ mime: 'image/heic' }, /must be PDF, JPG or PNG/],
  [{ sizeBytes: 0 }, /This file is empty/],
])('refuses a file with %j', async (fields, message) => {
  const { files, onPick } = await openPicker();
  files.pickDocument.mockResolvedValue({ ...SAMPLE_FILE, ...fields });

  await press('Choose a file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(onPick).not.toHaveBeenCalled();
});

test('refuses a PDF where only images are allowed', async () => {
  await openPicker({ imagesOnly: true });

  await press('Choose a file');

  expect(
    await screen.findByText('Choose a JPG or PNG image.'),
  ).toBeOnTheScreen();
});

describe('a denied camera', () => {
  async function denyCamera() {
    const picker = await openPicker();
    picker.files.takePhoto.mockRejectedValue({ code: 'camera_denied' });
    await press('Take a photo');
    await screen.findByText('Camera access is off');
    return picker;
  }

  test('offers the file picker instead', async () => {
    const { onPick } = await denyCamera();

    await press('Choose a file');

    await waitFor(() => expect(onPick).toHaveBeenCalledWith(SAMPLE_FILE));
  });

  test('offers the system settings', async () => {
    const { openSettings } = await denyCamera();

    await press('Open Settings');

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  });
});
