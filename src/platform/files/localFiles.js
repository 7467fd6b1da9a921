import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const { fs } = BlobUtil;

const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary-files`;
const KEPT_DIRECTORY = `${fs.dirs.DocumentDir}/kept-files`;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

export const toUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** iOS moves the app's directory on every update, so a kept file resolves against the current one. */
export const toPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(
    /^.*\/kept-files(?=\/[^/]+$)/,
    KEPT_DIRECTORY,
  );

/** Also replaces "%": on iOS, react-native-pdf decodes a path twice. */
function toSafeName(fileName) {
  const [, stem, extension = ''] = fileName
    .replace(/[/\\:%]/g, '-')
    .match(/^(.*?)(\.\w{1,8})?$/s);
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('')}${extension}`;
}

async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Returns an unused path that ends in `fileName`, which is the name that the share sheet shows. */
export async function createTemporaryPath(fileName) {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await fs.mkdir(directory);
  return `${directory}/${toSafeName(fileName)}`;
}

export const clearTemporaryFiles = () => removePath(TEMPORARY_DIRECTORY);

export async function keepFile(file) {
  if (!(await fs.exists(KEPT_DIRECTORY))) {
    await fs.mkdir(KEPT_DIRECTORY);
  }
  const path = `${KEPT_DIRECTORY}/${createUuid()}.${file.mime.split('/')[1]}`;
  await fs.cp(toPath(file.uri), path);
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(path);
  }
  return { ...file, uri: toUri(path) };
}

export const removeFile = file => removePath(toPath(file.uri));
