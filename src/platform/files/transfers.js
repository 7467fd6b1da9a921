import BlobUtil from 'react-native-blob-util';
import { createFileError } from './errors';
import { createTemporaryPath, toPath, toUri } from './localFiles';

/** blob-util writes the name into a quoted header as it is, so it gets the escapes that browsers apply. */
const escapeFileName = name => name.replace(/["\r\n]/g, encodeURIComponent);

// `total` is -1 for a response without Content-Length.
const createProgressListener = onProgress => (byteCount, total) =>
  onProgress(total > 0 ? byteCount / total : 0);

export async function uploadFile({
  url,
  headers,
  fields,
  file,
  signal,
  onProgress,
}) {
  const path = toPath(file.uri);
  // For a missing file, blob-util would send an empty part on Android.
  if (!(await BlobUtil.fs.exists(path))) {
    throw createFileError('file_unreadable', 'The file to upload is missing');
  }
  const task = BlobUtil.fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        filename: escapeFileName(file.name),
        type: file.mime,
        data: BlobUtil.wrap(path),
      },
    ],
  );
  task.uploadProgress(createProgressListener(onProgress));
  signal.addEventListener('abort', () => task.cancel());
  const response = await task;
  return { status: response.info().status, text: await response.text() };
}

export async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}) {
  const path = await createTemporaryPath(fileName);
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  task.progress(createProgressListener(onProgress));
  signal.addEventListener('abort', () => task.cancel());
  const { status } = (await task).info();
  // blob-util writes an error response to `path` too.
  return status === 200
    ? { status, uri: toUri(path) }
    : { status, text: await BlobUtil.fs.readFile(path, 'utf8') };
}
