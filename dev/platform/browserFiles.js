import { listAllowedMimes } from '@marsa/domain/uploads';

const KEPT_FILES_CACHE = 'kept-files';
// Set this localStorage key to "denied" to preview the denied camera permission.
const CAMERA_PERMISSION_KEY = 'preview:cameraPermission';

const getCacheKey = uri => `/kept-files/${encodeURIComponent(uri)}`;

function pickFile(options) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = listAllowedMimes(options).join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        uri: URL.createObjectURL(file),
        name: file.name,
        mime: file.type,
        sizeBytes: file.size,
      });
    };
    input.click();
  });
}

/** An object URL ends with its page, so a kept file is read from the cache. */
async function readBlob(uri) {
  const response =
    (await caches.match(getCacheKey(uri))) ??
    (await fetch(uri).catch(({ message }) =>
      Promise.reject({ code: 'file_unreadable', message }),
    ));
  return response.blob();
}

async function upload({ url, headers, fields, file, signal, onProgress }) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', await readBlob(file.uri), file.name);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(header =>
      request.setRequestHeader(...header),
    );
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () =>
      resolve({ status: request.status, text: request.responseText });
    request.onerror = () => reject(new Error('Network request failed'));
    request.onabort = () => reject(new Error('Aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function download({ url, headers, signal }) {
  const response = await fetch(url, { headers, signal });
  const { status } = response;
  return response.ok
    ? { status, uri: URL.createObjectURL(await response.blob()) }
    : { status, text: await response.text() };
}

/** @type {import('../../src/platform/PlatformContext').Files} */
export const browserFiles = {
  takePhoto: () =>
    localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied'
      ? Promise.reject({ code: 'camera_denied' })
      : pickFile({ imagesOnly: true }),
  pickPhoto: () => pickFile({ imagesOnly: true }),
  pickDocument: pickFile,
  upload,
  download,
  async share({ uri, name }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
  },
  async keep(file) {
    const blob = await readBlob(file.uri);
    const uri = URL.createObjectURL(blob);
    const cache = await caches.open(KEPT_FILES_CACHE);
    await cache.put(getCacheKey(uri), new Response(blob));
    return { ...file, uri };
  },
  async remove(file) {
    const cache = await caches.open(KEPT_FILES_CACHE);
    await cache.delete(getCacheKey(file.uri));
  },
  // Temporary files are object URLs, which the browser frees with the page.
  clearTemporary: async () => {},
};
