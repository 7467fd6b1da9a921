import { MAX_FILE_SIZE_BYTES } from '@marsa/domain/uploads';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { createFileError } from './errors';
import { createTemporaryPath, toPath, toUri } from './localFiles';

// Without "compatible" and a quality below 1, iOS returns HEIC bytes named .jpg.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 3000,
  maxHeight: 3000,
};
const PHOTO_ERROR_CODES = {
  camera_unavailable: 'camera_unavailable',
  permission: 'camera_denied',
};

// The image picker on iOS, and some Android providers, report this unregistered type.
const normalizeMime = mime => (mime === 'image/jpg' ? 'image/jpeg' : mime);

// Android re-encodes every HEIC photo as JPEG, but reports one that it also scaled under its original type.
const CONVERTED_PHOTO_MIMES = ['image/heic', 'image/heif'];

/** Moves a picker's copy into the directory that signing out clears. */
async function importFile(sourceUri, name, mime) {
  const path = await createTemporaryPath(name);
  await BlobUtil.fs.mv(toPath(sourceUri), path);
  const { size } = await BlobUtil.fs.stat(path);
  return { uri: toUri(path), name, mime, sizeBytes: Number(size) };
}

function importPhoto({ didCancel, errorCode, errorMessage, assets }) {
  if (errorCode) {
    throw createFileError(
      PHOTO_ERROR_CODES[errorCode] ?? 'file_unreadable',
      `The image picker failed with "${errorCode}": ${errorMessage}`,
    );
  }
  if (didCancel || !assets?.length) {
    return null;
  }
  const [{ uri, type }] = assets;
  // The picker's own file name is a random id.
  const name = `photo-${dayjs().format('YYYYMMDD-HHmmss')}.${type === 'image/png' ? 'png' : 'jpg'}`;
  const mime = CONVERTED_PHOTO_MIMES.includes(type)
    ? 'image/jpeg'
    : normalizeMime(type);
  return importFile(uri, name, mime);
}

export async function takePhoto() {
  // On iOS the image picker shows a black viewfinder instead of reporting a denied permission.
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status !== RESULTS.GRANTED) {
    throw createFileError(
      status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'camera_denied',
      `The camera permission is "${status}"`,
    );
  }
  return importPhoto(await launchCamera(PHOTO_OPTIONS));
}

/** The system photo picker needs no permission. */
export async function pickPhoto() {
  return importPhoto(await launchImageLibrary(PHOTO_OPTIONS));
}

export async function pickDocument({ imagesOnly }) {
  const [selection] = await pick({
    type: imagesOnly ? [types.images] : [types.pdf, types.images],
  }).catch(error =>
    error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
  );
  if (!selection) {
    return null;
  }
  const { uri, size } = selection;
  const name = selection.name ?? 'file';
  const mime = normalizeMime(selection.type);
  // The caller refuses this file, so it is not worth copying.
  if (size > MAX_FILE_SIZE_BYTES) {
    return { uri, name, mime, sizeBytes: size };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'selection' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw createFileError('file_unreadable', copy.copyError);
  }
  return importFile(copy.localUri, name, mime);
}
