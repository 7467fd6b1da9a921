import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream';

/** Responds with the first page of the posted PDF as a PNG, or 501 when Poppler's pdftoppm is missing or fails. */
function renderPage(request, response) {
  const child = execFile(
    'pdftoppm',
    ['-png', '-singlefile', '-r', '110', '-'],
    { encoding: 'buffer', maxBuffer: 32 * 1024 * 1024 },
    (error, image) =>
      response
        .writeHead(error ? 501 : 200, { 'Content-Type': 'image/png' })
        .end(image),
  );
  // A broken pipe also fails the process, which the callback above reports.
  pipeline(request, child.stdin, () => {});
}

function addMiddleware(server) {
  server.middlewares.use('/pdf-page', renderPage);
}

export const pdfPagePlugin = {
  name: 'pdf-page',
  configureServer: addMiddleware,
  configurePreviewServer: addMiddleware,
};
