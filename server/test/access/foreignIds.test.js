import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { listFieldPaths, replaceField } from '../support/badInput.js';
import { listOperations, sendRequest } from '../support/contract.js';
import { createCustomer, createDraft } from '../support/invoices.js';
import { sendMessage } from '../support/messages.js';
import { createTenant } from '../support/tenant.js';
import { startTestServer } from '../support/testServer.js';
import {
  createCaseRequest,
  createValidRequest,
} from '../support/validRequests.js';

const server = await startTestServer();
const operations = await listOperations();
const findOperation = name =>
  operations.find(operation => operation.name === name);

const COMPANY = '/companies/{companyId}';

/** Sends one company's valid request with the value at `path` taken from another company's. */
async function sendWithForeignValue(operation, createRequest, path) {
  const [request, otherRequest] = [
    await createRequest(),
    await createRequest(),
  ];
  const foreignId = path.reduce((value, key) => value[key], otherRequest.body);
  return sendRequest(
    request.actor,
    operation,
    replaceField(request, ['body', ...path], foreignId),
  );
}

describe("a reference to another company's record", () => {
  for (const [name, path, expectedRefusal] of [
    [`POST ${COMPANY}/invoices`, ['customerId'], [422, 'validation_failed']],
    [
      `PUT ${COMPANY}/invoices/{invoiceId}`,
      ['customerId'],
      [422, 'validation_failed'],
    ],
    [
      `POST ${COMPANY}/invoices/{invoiceId}/credit-notes`,
      ['lines', 0, 'invoiceLineId'],
      [422, 'validation_failed'],
    ],
    [
      `PUT ${COMPANY}/cases/{caseId}/appointment`,
      ['slotId'],
      [422, 'slot_unavailable'],
    ],
    [
      `POST ${COMPANY}/documents/{documentId}/reuse`,
      ['sourceDocumentId'],
      [422, 'document_not_reusable'],
    ],
    ['POST /advisor/claims', ['companyId'], [422, 'company_already_claimed']],
  ]) {
    test(`is refused in ${path.at(-1)} of ${name}`, async () => {
      const operation = findOperation(name);

      const { status, body } = await sendWithForeignValue(
        operation,
        () => createValidRequest(server, operation),
        path,
      );

      assert.deepEqual([status, body.code], expectedRefusal);
    });
  }

  for (const [type, fieldName, expectedRefusal] of [
    ['visa', 'personId', [422, 'person_not_found']],
    ['emirates_id', 'personId', [422, 'person_not_found']],
    ['vat_return', 'taxPeriodId', [404, 'not_found']],
  ]) {
    test(`is refused in ${fieldName} of a case of type ${type}`, async () => {
      const { status, body } = await sendWithForeignValue(
        findOperation(`POST ${COMPANY}/cases`),
        () => createCaseRequest(server, type),
        ['formData', fieldName],
      );

      assert.deepEqual([status, body.code], expectedRefusal);
    });
  }
});

describe('a client-chosen id that another company has used', () => {
  // The id of a receipt or stage change is compared within its parent only; a notification's creates nothing.
  const creatingOperations = operations.filter(
    ({ method, path, bodySchema }) =>
      method === 'post' &&
      !/\/(receipt|stage|notifications\/read)$/.test(path) &&
      listFieldPaths(undefined, bodySchema).some(
        fieldPath => fieldPath.join() === 'id',
      ),
  );

  for (const operation of creatingOperations) {
    test(`is refused by ${operation.name}`, async () => {
      const id = randomUUID();
      async function sendAsNewCompany() {
        const request = await createValidRequest(server, operation);
        return sendRequest(
          request.actor,
          operation,
          replaceField(request, ['body', 'id'], id),
        );
      }

      const [firstResponse, response] = [
        await sendAsNewCompany(),
        await sendAsNewCompany(),
      ];

      assert.ok(firstResponse.ok, firstResponse.text);
      assert.deepEqual(
        [response.status, response.body.fields],
        [422, { id: 'id_in_use' }],
      );
    });
  }
});

test("lists no invoice for another company's customerId", async () => {
  const [owner, otherOwner] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  const { customerId } = await createDraft(otherOwner);

  const { items } = await readBody(
    owner.get('/invoices').query({ customerId }),
  );

  assert.deepEqual(items, []);
});

test("lists nothing for another company's cursor", async () => {
  const [owner, otherOwner] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  await createCustomer(otherOwner);
  await createCustomer(otherOwner);
  const { nextCursor } = await readBody(
    otherOwner.get('/customers').query({ limit: 1 }),
  );

  const { items } = await readBody(
    owner.get('/customers').query({ cursor: nextCursor }),
  );

  assert.deepEqual(items, []);
});

test("leaves another user's notification unread", async () => {
  const { owner, advisor } = await createTenant(server);
  await sendMessage(advisor);
  const { items } = await readBody(owner.root.get('/notifications'));

  await (
    await server.createUser()
  ).post('/notifications/read', { id: items[0].id });

  assert.deepEqual(
    (await readBody(owner.root.get('/notifications'))).items,
    items,
  );
});
