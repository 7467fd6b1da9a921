/** Returns a request as react-native-blob-util builds it: a promise with listeners and `cancel`. */
export function createTask(response) {
  let rejectTask;
  const task = new Promise((resolve, reject) => {
    rejectTask = reject;
    if (response) {
      resolve({
        info: () => ({ status: response.status }),
        text: () => response.text,
      });
    }
  });
  return Object.assign(task, {
    progress: jest.fn(),
    uploadProgress: jest.fn(),
    cancel: () => rejectTask(new Error('canceled')),
  });
}

/** The parts of react-native-blob-util that the app uses. `contents` holds each file's text by path. */
export function createBlobUtil() {
  const contents = new Map();
  const listPaths = root =>
    [...contents.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );
  const fetch = jest.fn();
  return {
    contents,
    fetch,
    config: ({ path }) => ({ fetch: (...args) => fetch(...args, { path }) }),
    wrap: path => `ReactNativeBlobUtil-file://${path}`,
    ios: { excludeFromBackupKey: jest.fn() },
    fs: {
      dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
      exists: async path => listPaths(path).length > 0,
      mkdir: async () => {},
      stat: async path => ({ size: contents.get(path).length }),
      readFile: async path => contents.get(path),
      cp: async (source, target) => contents.set(target, contents.get(source)),
      async mv(source, target) {
        contents.set(target, contents.get(source)).delete(source);
      },
      unlink: async root =>
        listPaths(root).forEach(path => contents.delete(path)),
    },
  };
}
