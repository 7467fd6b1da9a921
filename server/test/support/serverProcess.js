import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { waitUntil } from './waitUntil.js';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);

/** Runs the production entry point of the server in `directory`. `getOutput` returns stdout and stderr. */
export function spawnServer(env, directory = SERVER_DIRECTORY) {
  const child = spawn(process.execPath, ['src/main.js'], {
    cwd: directory,
    env,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
    });
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  const getOutput = () => output;

  function findPort() {
    if (child.exitCode !== null) {
      throw new Error(
        `The server exited with code ${child.exitCode}: ${output}`,
      );
    }
    return output.match(/"port":(\d+)/)?.[1];
  }

  const instance = {
    exitCode,
    getOutput,
    waitForOutput: text => waitUntil(() => output.includes(text)),
    /** Resolves with the exit code. */
    sendSignal(signal) {
      child.kill(signal);
      return exitCode;
    },
    async waitUntilListening() {
      const port = Number(await waitUntil(findPort));
      const url = `http://127.0.0.1:${port}`;
      return {
        ...instance,
        url,
        agent: supertest(url),
        address: () => ({ port }),
      };
    },
  };
  return instance;
}
