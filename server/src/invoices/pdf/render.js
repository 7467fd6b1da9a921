import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const RENDER_TIMEOUT_MS = 60_000;

let thread = null;
let previousRender = Promise.resolve();

function startThread() {
  // Without a listener, a failure between two renders would end the process.
  return new Worker(new URL('renderThread.js', import.meta.url)).on(
    'error',
    () => {
      thread = null;
    },
  );
}

async function renderInThread(content, logo) {
  thread ??= startThread();
  thread.ref();
  thread.postMessage({ content, logo });
  try {
    const [bytes] = await once(thread, 'message', {
      signal: AbortSignal.timeout(RENDER_TIMEOUT_MS),
    });
    thread.unref();
    return Buffer.from(bytes);
  } catch (error) {
    await thread?.terminate();
    thread = null;
    throw error;
  }
}

/**
 * Renders one document at a time in a worker thread, because layout takes far longer than an API
 * request may block the event loop.
 * @param content The result of buildInvoiceContent or buildCreditNoteContent.
 * @param {Buffer} [logo] A PNG or JPEG image.
 * @returns {Promise<Buffer>}
 */
export function renderPdf(content, logo) {
  const render = previousRender.then(() => renderInThread(content, logo));
  previousRender = Promise.allSettled([render]).then(() => undefined);
  return render;
}
