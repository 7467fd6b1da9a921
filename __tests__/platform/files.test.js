import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createApiClient } from '../../src/api/client';
import { files } from '../../src/platform/files';
import { createTask } from '../support/blobUtil';

jest.mock('react-native-blob-util', () =>
  require('../support/blobUtil').createBlobUtil(),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../../src/platform/files/pickers', () => ({}));

const FILE = {
  uri: 'file:///cache/temporary-files/1/my%20lease.pdf',
  name: 'my "final" lease.pdf',
  mime: 'application/pdf',
  sizeBytes: 5,
};

const onUnauthorized = jest.fn();
const client = createApiClient({
  baseUrl: 'https://api.marsa.example',
  files,
  getToken: () => 'token',
  onUnauthorized,
});
const upload = options =>
  client.upload('/cases/{caseId}/files', {
    path: { caseId: '7' },
    file: FILE,
    ...options,
  });

function respondToDownload(status, text) {
  BlobUtil.fetch.mockImplementation((_method, _url, _headers, { path }) => {
    BlobUtil.contents.set(path, text);
    return createTask({ status });
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  BlobUtil.contents.clear();
  BlobUtil.contents.set('/cache/temporary-files/1/my lease.pdf', 'lease');
});
afterEach(() => jest.useRealTimers());

describe('upload', () => {
  test('sends the fields, the decoded path and the escaped name', async () => {
    BlobUtil.fetch.mockReturnValue(createTask({ status: 201, text: '{}' }));

    await upload({ fields: { version: 2, note: null } });

    expect(BlobUtil.fetch).toHaveBeenCalledWith(
      'POST',
      'https://api.marsa.example/cases/7/files',
      { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
      [
        { name: 'version', data: '2' },
        {
          name: 'file',
          filename: 'my %22final%22 lease.pdf',
          type: 'application/pdf',
          data: 'ReactNativeBlobUtil-file:///cache/temporary-files/1/my lease.pdf',
        },
      ],
    );
  });

  test("rejects with the server's error code", async () => {
    BlobUtil.fetch.mockReturnValue(
      createTask({ status: 413, text: '{"code":"file_too_large"}' }),
    );

    await expect(upload()).rejects.toMatchObject({
      status: 413,
      code: 'file_too_large',
    });
  });

  test('ends the session on a 401', async () => {
    BlobUtil.fetch.mockReturnValue(createTask({ status: 401, text: '' }));

    await Promise.allSettled([upload()]);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('rejects permanently when the local file is missing', async () => {
    BlobUtil.contents.clear();

    await expect(upload()).rejects.toMatchObject({
      status: 422,
      code: 'file_unreadable',
    });
  });

  test('times out 15 seconds after the last progress', async () => {
    jest.useFakeTimers();
    const task = createTask();
    BlobUtil.fetch.mockReturnValue(task);
    const startTime = Date.now();
    const outcome = upload().catch(({ code }) => [
      code,
      Date.now() - startTime,
    ]);

    await jest.advanceTimersByTimeAsync(10000);
    const [reportProgress] = task.uploadProgress.mock.lastCall;
    reportProgress(1, 5);
    await jest.runAllTimersAsync();

    expect(await outcome).toEqual(['offline', 25000]);
  });
});

describe('download', () => {
  test('keeps a name with a slash inside the temporary directory', async () => {
    respondToDownload(200, 'licence');

    const uri = await client.download({
      path: '/file',
      fileName: '2027/01.pdf',
    });

    expect(uri).toMatch(
      /^file:\/\/\/cache\/temporary-files\/[\w-]+\/2027-01\.pdf$/,
    );
  });

  test('reads an error response back from the file', async () => {
    respondToDownload(404, '{"code":"not_found"}');

    await expect(
      client.download({ path: '/file', fileName: 'a.pdf' }),
    ).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('local files', () => {
  test('clears temporary files but not a kept copy', async () => {
    await files.keep(FILE);

    await files.clearTemporary();

    expect([...BlobUtil.contents.keys()]).toEqual([
      expect.stringMatching(/^\/documents\/kept-files\//),
    ]);
  });

  test("finds a kept file after iOS has moved the app's directory", async () => {
    BlobUtil.contents.set('/documents/kept-files/1.pdf', 'receipt');

    await files.remove({
      uri: 'file:///old-container/Documents/kept-files/1.pdf',
    });

    expect(BlobUtil.contents.has('/documents/kept-files/1.pdf')).toBe(false);
  });

  test('does not treat a dismissed share sheet as a failure', async () => {
    await files.share(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: FILE.uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});
