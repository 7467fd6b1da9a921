import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import {
  pickDocument,
  pickPhoto,
  takePhoto,
} from '../../src/platform/files/pickers';

jest.mock('react-native-blob-util', () =>
  require('../support/blobUtil').createBlobUtil(),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'com.adobe.pdf', images: 'public.image' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const IOS_PHOTO = {
  uri: 'file:///tmp/4F1C.jpg',
  fileName: '4F1C.jpg',
  type: 'image/jpg',
};
const ANDROID_DOCUMENT = {
  uri: 'content://com.android.providers.downloads.documents/document/msf%3A31',
  name: 'lease, final #2 100%.pdf',
  type: 'application/pdf',
  size: 5,
};

beforeEach(() => {
  jest.clearAllMocks();
  BlobUtil.contents.set('/tmp/4F1C.jpg', 'photo');
  BlobUtil.contents.set('/cache/9b1/selection', 'lease');
  request.mockResolvedValue('granted');
  pick.mockResolvedValue([ANDROID_DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/9b1/selection' },
  ]);
});

test.each([
  ['denied', 'camera_denied'],
  ['blocked', 'camera_denied'],
  ['unavailable', 'camera_unavailable'],
])('rejects for a camera permission that is %s', async (status, code) => {
  request.mockResolvedValue(status);

  await expect(takePhoto()).rejects.toMatchObject({ code });
});

test.each([
  ['permission', 'camera_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'file_unreadable'],
])('converts the camera error "%s" to %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(takePhoto()).rejects.toMatchObject({ code });
});

test('returns null for a cancelled camera', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await takePhoto()).toBeNull();
});

test('reports the "image/jpg" of iOS as image/jpeg', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [IOS_PHOTO] });

  expect(await pickPhoto()).toMatchObject({ mime: 'image/jpeg', sizeBytes: 5 });
});

test('asks the photo library to convert HEIC', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickPhoto();

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      assetRepresentationMode: 'compatible',
      quality: 0.8,
    }),
  );
});

test('asks for no permission to open the photo library', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickPhoto();

  expect(request).not.toHaveBeenCalled();
});

test('returns null for a cancelled document picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument({})).toBeNull();
});

test('copies a content URI to an encoded file URI and keeps its name', async () => {
  expect(await pickDocument({})).toEqual({
    uri: expect.stringMatching(
      /^file:\/\/\/cache\/temporary-files\/[\w-]+\/lease%2C%20final%20%232%20100-\.pdf$/,
    ),
    name: 'lease, final #2 100%.pdf',
    mime: 'application/pdf',
    sizeBytes: 5,
  });
});

test('measures a document whose provider reports no size', async () => {
  pick.mockResolvedValue([{ ...ANDROID_DOCUMENT, size: null }]);

  expect(await pickDocument({})).toMatchObject({ sizeBytes: 5 });
});

test('does not copy a document above the size limit', async () => {
  pick.mockResolvedValue([{ ...ANDROID_DOCUMENT, size: 12582912 }]);

  await pickDocument({});

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('rejects when the document cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);

  await expect(pickDocument({})).rejects.toMatchObject({
    code: 'file_unreadable',
  });
});

test('reports a HEIC photo that Android scaled and re-encoded as image/jpeg', async () => {
  BlobUtil.contents.set('/cache/rn_image_picker_lib_temp_1.heic', 'photo');
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///cache/rn_image_picker_lib_temp_1.heic',
        type: 'image/heic',
      },
    ],
  });

  expect(await pickPhoto()).toMatchObject({ mime: 'image/jpeg' });
});
