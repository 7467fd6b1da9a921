import { fetch, Headers, Request } from 'whatwg-fetch';
import { createApiClient } from '../../src/api/client';

// React Native's fetch is whatwg-fetch over XMLHttpRequest, which lacks parts of Node's fetch.
Object.assign(global, { fetch, Headers, Request });

/** Installs an XMLHttpRequest that answers with `status` and `responseText`, and returns what it sent. */
function stubXhr(status, responseText) {
  const sent = { headers: {} };
  global.XMLHttpRequest = class {
    open = (method, url) => Object.assign(sent, { method, url });
    setRequestHeader = (name, value) => {
      sent.headers[name] = value;
    };
    getAllResponseHeaders = () => '';
    send(body) {
      sent.body = body;
      Object.assign(this, { status, responseText });
      return status ? this.onload() : this.onerror();
    }
  };
  return sent;
}

const client = createApiClient({
  baseUrl: 'https://api.marsa.example',
  getToken: () => 'token',
});

test('sends the method, encoded URL, headers and JSON body', async () => {
  const sent = stubXhr(200, '{}');

  await client.patch('/companies/{companyId}', {
    path: { companyId: '7' },
    query: { search: 'نور & co', cursor: undefined },
    body: { name: 'Noor' },
  });

  expect(sent).toEqual({
    method: 'PATCH',
    url: 'https://api.marsa.example/companies/7?search=%D9%86%D9%88%D8%B1%20%26%20co',
    headers: {
      authorization: 'Bearer token',
      'content-type': 'application/json',
    },
    body: '{"name":"Noor"}',
  });
});

test.each([
  [200, '{"id":"7"}', { id: '7' }],
  [204, '', undefined],
])('resolves a %i to its body', async (status, text, expected) => {
  stubXhr(status, text);

  expect(await client.get('/me')).toEqual(expected);
});

test.each([
  [422, '{"code":"validation_failed"}', 'validation_failed'],
  [500, '<h1>Server Error</h1>', 'internal_error'],
  [502, '<h1>Bad Gateway</h1>', 'offline'],
  [0, '', 'offline'],
])('rejects status %i and body "%s" with %s', async (status, text, code) => {
  stubXhr(status, text);

  await expect(client.get('/me')).rejects.toMatchObject({ status, code });
});
