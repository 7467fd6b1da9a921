import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';

// Written by writeApiContract.js.
const CONTRACT_PATH = join(__dirname, '../build/openapi.json');

function findOperation(paths, method, pathname) {
  const isMatch = template =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname);
  const template = Object.keys(paths).find(isMatch);
  return (
    template && {
      ...paths[template][method.toLowerCase()],
      isItemRoute: template.endsWith('}'),
    }
  );
}

/**
 * A generic stand-in for the API, for the app's Jest tests. It takes its routes from openapi.yaml,
 * stores records by URL, and answers a computed route with that route's example. It has no business rule.
 */
export async function startMemoryApiServer({ printCode = console.log } = {}) {
  const { paths } = JSON.parse(await readFile(CONTRACT_PATH, 'utf8'));
  const records = new Map();
  const codes = new Map();
  const sessions = new Map();
  const overrides = new Map();
  const requests = [];

  function createSession(profile) {
    const session = {
      token: randomUUID(),
      user: {
        id: profile.email,
        role: 'client',
        name: '',
        language: 'en',
        ...profile,
      },
    };
    sessions.set(session.token, session.user);
    return session;
  }

  function addRecord(listPath, fields) {
    const record = { version: 1, ...fields, id: fields.id ?? randomUUID() };
    const recordPath = `${listPath}/${record.id}`;
    records.set(recordPath, records.get(recordPath) ?? record);
    return records.get(recordPath);
  }

  function listRecords(listPath) {
    return [...records]
      .filter(([path, record]) => path === `${listPath}/${record.id}`)
      .map(([, record]) => record);
  }

  const signInHandlers = {
    requestSignInCode({ email }) {
      codes.set(email, String(randomInt(1e6)).padStart(6, '0'));
      printCode(`Sign-in code for ${email}: ${codes.get(email)}`);
      return [204];
    },
    verifySignInCode: ({ email, code }) =>
      codes.get(email) === code
        ? [200, createSession({ email })]
        : [422, { code: 'code_incorrect', fields: { code: 'code_incorrect' } }],
  };

  function handleRecordRequest({ isItemRoute }, method, pathname, body) {
    if (!isItemRoute) {
      return method === 'GET'
        ? [200, { items: listRecords(pathname), nextCursor: null }]
        : [201, addRecord(pathname, body)];
    }
    const record = records.get(pathname);
    if (method === 'DELETE') {
      records.delete(pathname);
      return [204];
    }
    if (record && method !== 'GET') {
      records.set(pathname, {
        ...record,
        ...body,
        version: record.version + 1,
      });
    }
    return record ? [200, records.get(pathname)] : [404, { code: 'not_found' }];
  }

  /** Returns `[status, body]`. */
  function handleRequest({ method, url, headers }, body) {
    const { pathname } = new URL(url, 'http://localhost');
    const operation = findOperation(paths, method, pathname);
    if (!operation?.operationId) {
      return [404, { code: 'not_found' }];
    }
    const { operationId, responses } = operation;
    requests.push({ operationId, url, body });
    const handler = overrides.get(operationId) ?? signInHandlers[operationId];
    if (handler) {
      return handler(body);
    }
    if (
      !operation.security &&
      !sessions.has(headers.authorization?.replace('Bearer ', ''))
    ) {
      return [401, { code: 'unauthenticated' }];
    }
    const example = responses[200]?.content?.['application/json']?.example;
    return example
      ? [200, example]
      : handleRecordRequest(operation, method, pathname, body);
  }

  const httpServer = createServer(async (request, response) => {
    const bodyText = await readText(request);
    const [status, body] = await handleRequest(
      request,
      bodyText ? JSON.parse(bodyText) : {},
    );
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  // The server shares its event loop with the test. After a long render it would close an idle
  // connection just as the app reuses it, and the app would go offline.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    codes,
    sessions,
    /** Handlers by operationId, each `body => [status, body]`, that replace the generic answer. */
    overrides,
    requests,
    createSession,
    addRecord,
    listRecords,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
