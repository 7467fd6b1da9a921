import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  open,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { throwStoreError } from './errors.js';

const createDirectory = directory =>
  mkdir(directory, { recursive: true, mode: 0o700 });

export async function checkFileDirectory(directory) {
  try {
    await createDirectory(directory);
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(
      `Cannot write to ${directory} (${error.code}); check FILE_DIRECTORY.`,
      { cause: error },
    );
  }
}

async function flushDirectory(directory) {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Stores immutable files in `directory` under random keys. `save` resolves once the bytes are on
 * disk. A failure rejects with a 503.
 */
export function createDiskFileStore(directory) {
  const getPath = key => join(directory, key);
  const deleteFile = key => rm(getPath(key), { force: true });

  async function saveFile(buffer) {
    const key = randomUUID();
    await createDirectory(directory);
    try {
      await writeFile(getPath(key), buffer, { mode: 0o600, flush: true });
      await flushDirectory(directory);
    } catch (error) {
      await deleteFile(key);
      throw error;
    }
    return key;
  }

  return {
    save: buffer => saveFile(buffer).catch(throwStoreError),
    read: key => readFile(getPath(key)).catch(throwStoreError),
    createReadStream: key => createReadStream(getPath(key)),
    delete: key => deleteFile(key).catch(throwStoreError),
  };
}
