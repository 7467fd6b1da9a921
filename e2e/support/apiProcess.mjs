import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(
  new URL('../../server/dev/main.js', import.meta.url),
);

/** Resolves once the dev entry point has seeded its database and prints its address. */
export function startApi(env) {
  const apiProcess = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    apiProcess.on('exit', exitCode =>
      reject(new Error(`The API exited with code ${exitCode}`)),
    );
    apiProcess.stdout.setEncoding('utf8').on('data', output => {
      if (output.includes('Marsa API')) {
        resolve(apiProcess);
      } else if (output.includes('"level":50')) {
        console.error(output);
      }
    });
  });
}

export async function stopApi(apiProcess) {
  apiProcess.kill();
  await once(apiProcess, 'exit');
}
