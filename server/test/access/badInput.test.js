import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  encodeUrlValue,
  listBadValues,
  listFieldPaths,
  replaceField,
} from '../support/badInput.js';
import { CASE_FORMS } from '../support/caseForms.js';
import { listOperations, sendRequest } from '../support/contract.js';
import { createSentInvoice, getPayPath } from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';
import {
  createCaseRequest,
  createCompletionRequest,
  createValidRequest,
} from '../support/validRequests.js';

const server = await startTestServer();
const operations = await listOperations();
const findOperation = name =>
  operations.find(operation => operation.name === name);

/** Lists the paths into `{ ids, query, body }` at which `operation` takes input. */
function listInputPaths(operation, { body }) {
  const queryParameters = (operation.parameters ?? []).filter(
    parameter => parameter.in === 'query',
  );
  return [
    ...operation.pathParameters.slice(-1).map(name => ['ids', name]),
    ...queryParameters.map(({ name }) => ['query', name]),
    ...(body && !operation.isUpload ? [['body']] : []),
    ...listFieldPaths(body, operation.bodySchema).map(path => [
      'body',
      ...path,
    ]),
  ];
}

function sendWithValue(operation, request, path, value) {
  const [location, name] = path;
  const send = changes =>
    sendRequest(request.actor, operation, { ...request, ...changes });
  if (location === 'query') {
    const pairs = Object.entries({ ...request.query, [name]: value }).flatMap(
      ([key, values]) =>
        [values].flat().map(item => `${key}=${encodeUrlValue(item)}`),
    );
    return send({ query: pairs.join('&') });
  }
  if (location === 'ids') {
    return send(replaceField(request, path, encodeUrlValue(value)));
  }
  if (operation.isUpload) {
    return send(
      replaceField(
        request,
        path,
        typeof value === 'string' ? value : JSON.stringify(value),
      ),
    );
  }
  return send({
    body: JSON.stringify(replaceField(request, path, value).body),
  }).type('json');
}

/** Changes one value at a time of a request that is otherwise valid, and lists the server errors. */
async function listServerErrors(operation, createRequest) {
  const serverErrors = [];
  let request = await createRequest();
  for (const path of listInputPaths(operation, request)) {
    for (const value of listBadValues(path)) {
      const { ok, status } = await sendWithValue(
        operation,
        request,
        path,
        value,
      );
      if (status >= 500) {
        serverErrors.push(
          `${path.join('.')} = ${JSON.stringify(value).slice(0, 120)}`,
        );
      }
      // An accepted write can leave a state in which the next one is refused before its values are used.
      if (ok && operation.method !== 'get') {
        request = await createRequest();
      }
    }
  }
  return serverErrors;
}

function testOperation(name, operation, createRequest) {
  describe(name, () => {
    if (operation.bodySchema) {
      test('accepts the request that the bad values are put into', async () => {
        const request = await createRequest();

        const response = await sendRequest(request.actor, operation, request);

        assert.ok(
          response.ok,
          `Add a preparation to validRequests.js: ${response.text}`,
        );
      });
    }

    test('never responds with a server error', async () => {
      assert.deepEqual(await listServerErrors(operation, createRequest), []);
    });
  });
}

for (const operation of operations) {
  testOperation(operation.name, operation, () =>
    createValidRequest(server, operation),
  );
}

for (const type of Object.keys(CASE_FORMS)) {
  testOperation(
    `the formData of ${type}`,
    findOperation('POST /companies/{companyId}/cases'),
    () => createCaseRequest(server, type),
  );
  testOperation(
    `the result of ${type}`,
    findOperation('POST /companies/{companyId}/cases/{caseId}/stage'),
    () => createCompletionRequest(server, type),
  );
}

for (const [method, template] of [
  ['get', '/pay/VALUE'],
  ['post', '/pay/VALUE'],
  ['get', 'PAGE?lang=VALUE'],
  ['post', 'PAGE?lang=VALUE'],
  ['get', 'PAGE/credit-notes/VALUE/pdf'],
  ['get', '/logos/VALUE'],
  ['get', '/fonts/VALUE'],
]) {
  test(`${method.toUpperCase()} ${template} never responds with a server error`, async () => {
    const pagePath = getPayPath(
      await createSentInvoice(await server.createOwner()),
    );
    const values = [
      ...listBadValues([]).map(encodeUrlValue),
      '%00',
      '%',
      '%ED%A0%80',
    ];
    const paths = values.map(value =>
      template.replace('PAGE', pagePath).replace('VALUE', () => value),
    );

    const responses = await Promise.all(
      paths.map(path => server.agent[method](path)),
    );

    assert.deepEqual(
      paths.filter((_path, index) => responses[index].serverError),
      [],
    );
  });
}

test('refuses a field named "constructor"', async () => {
  const user = await server.createUser();

  const { status, body } = await user.patch('/me', { constructor: 'x' });

  assert.deepEqual([status, body.code], [422, 'malformed_request']);
});

test('lists the tax periods of a licence that is issued on the last valid date', async () => {
  const owner = await server.createOwner();
  await readBody(
    owner.patch('', {
      licenceIssueDate: '2099-12-31',
      licenceExpiry: '2099-12-31',
    }),
  );

  const { body } = await owner.get('/tax-periods');

  assert.equal(
    body.items.find(({ taxType }) => taxType === 'ct').end,
    '2100-12-31',
  );
});
