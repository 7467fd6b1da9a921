import { getUploadErrorCode } from '@marsa/domain/uploads';
import { useSheet } from '../../hooks/useSheet';
import { usePlatform } from '../../platform/PlatformContext';
import FileErrorSheet from './FileErrorSheet';
import FileSourceSheet from './FileSourceSheet';

const CAMERA_ERROR_CODES = ['camera_denied', 'camera_unavailable'];

/**
 * `open` offers the camera, the photo library and the file picker. `onPick` receives
 * `{ uri, name, mime, sizeBytes }` of an allowed type and size. Render `sheets` once.
 */
export function useFilePicker({ onPick, imagesOnly }) {
  const { files } = usePlatform();
  const sourceSheet = useSheet();
  const errorSheet = useSheet();

  async function pickFile(launchPicker) {
    const file = await launchPicker({ imagesOnly }).catch(({ code }) => {
      errorSheet.open(
        CAMERA_ERROR_CODES.includes(code) ? code : 'file_unreadable',
      );
      return null;
    });
    if (!file) {
      return;
    }
    const errorCode = getUploadErrorCode(file, { imagesOnly });
    if (errorCode) {
      errorSheet.open(errorCode);
    } else {
      onPick(file);
    }
  }

  const bindPicker = (sheet, launchPicker) => () =>
    sheet.closeThen(() => pickFile(launchPicker));

  return {
    open: () => sourceSheet.open(),
    sheets: (
      <>
        <FileSourceSheet
          sheet={sourceSheet}
          imagesOnly={imagesOnly}
          onTakePhoto={bindPicker(sourceSheet, files.takePhoto)}
          onPickPhoto={bindPicker(sourceSheet, files.pickPhoto)}
          onPickDocument={bindPicker(sourceSheet, files.pickDocument)}
        />
        <FileErrorSheet
          sheet={errorSheet}
          imagesOnly={imagesOnly}
          onPickDocument={bindPicker(errorSheet, files.pickDocument)}
        />
      </>
    ),
  };
}
