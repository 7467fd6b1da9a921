export const SAMPLE_FILE = {
  uri: 'file:///temporary/passport.pdf',
  name: 'passport.pdf',
  mime: 'application/pdf',
  sizeBytes: 2097152,
};

/** The in-memory server reads JSON, so an upload arrives as `{ ...fields, file }`. */
async function upload({ url, headers, fields, file, signal, onProgress }) {
  onProgress(0.5);
  const body = JSON.stringify({ ...fields, file });
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return { status: response.status, text: await response.text() };
}

/** Every picker resolves to SAMPLE_FILE until a test calls its `mockResolvedValue`. */
export function createTestFiles() {
  return {
    takePhoto: jest.fn(async () => SAMPLE_FILE),
    pickPhoto: jest.fn(async () => SAMPLE_FILE),
    pickDocument: jest.fn(async () => SAMPLE_FILE),
    upload: jest.fn(upload),
    download: jest.fn(async ({ fileName }) => ({
      status: 200,
      uri: `file:///temporary/${fileName}`,
    })),
    share: jest.fn(async () => {}),
    keep: jest.fn(async file => ({
      ...file,
      uri: `file:///kept/${file.name}`,
    })),
    remove: jest.fn(async () => {}),
    clearTemporary: jest.fn(async () => {}),
  };
}
