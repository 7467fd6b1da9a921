import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

async function flushDirectory(directory) {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores immutable files in `directory` under random keys. `save` resolves once the bytes are on disk. */
export function createDiskFileStore(directory) {
  const getPath = key => join(directory, key);
  const deleteFile = key => rm(getPath(key), { force: true });
  return {
    async save(buffer) {
      const key = randomUUID();
      await mkdir(directory, { recursive: true, mode: 0o700 });
      try {
        await writeFile(getPath(key), buffer, { mode: 0o600, flush: true });
        await flushDirectory(directory);
      } catch (error) {
        await deleteFile(key);
        throw error;
      }
      return key;
    },
    read: key => readFile(getPath(key)),
    createReadStream: key => createReadStream(getPath(key)),
    delete: deleteFile,
  };
}
