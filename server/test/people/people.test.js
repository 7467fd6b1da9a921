import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVisaCase } from '../support/cases.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('adds a person with no visa and no Emirates ID', async () => {
  const person = await createPerson(await server.createOwner());

  assert.deepEqual([person.visaStatus, person.eidStatus], ['none', 'none']);
});

test('normalises a typed passport number', async () => {
  const person = await createPerson(await server.createOwner(), {
    passportNo: ' n ٤٤٧-1902',
  });

  assert.equal(person.passportNo, 'N4471902');
});

test('rejects a second person with the same passport number', async () => {
  const owner = await server.createOwner();
  await createPerson(owner, { passportNo: 'N4471902' });

  const response = await owner.post('/people', {
    fullName: 'O. Haddad',
    passportNo: 'n4471902',
  });

  assert.deepEqual(response.body.fields, { passportNo: 'passport_in_use' });
});

test('returns the existing person for a repeated create', async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner);

  await createPerson(owner, person);

  assert.equal((await owner.get('/people')).body.items.length, 1);
});

for (const [timestamp, expectedStatus] of [
  ['2027-06-10T19:59:00Z', 'issued'],
  ['2027-06-10T20:01:00Z', 'expired'],
]) {
  test(`reports a visa that ends on 2027-06-10 as ${expectedStatus} at ${timestamp}`, async () => {
    const owner = await server.createOwner();
    const person = await createPerson(owner, { visaExpiry: '2027-06-10' });
    server.setTime(timestamp);

    const response = await owner.get(`/people/${person.id}`);

    assert.equal(response.body.visaStatus, expectedStatus);
  });
}

test('marks an Emirates ID as issued when an edit adds its expiry date', async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner);

  const response = await owner.put(`/people/${person.id}`, {
    ...person,
    eidExpiry: '2029-01-31',
  });

  assert.equal(response.body.eidStatus, 'issued');
});

test("links a person to the person's case", async () => {
  const owner = await server.createOwner();
  const visaCase = await createVisaCase(owner, await createPerson(owner));

  const response = await owner.get('/people');

  assert.equal(response.body.items[0].caseId, visaCase.id);
});

test('keeps a visa in progress through an edit', async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner);
  await createVisaCase(owner, person);

  const response = await owner.put(`/people/${person.id}`, {
    ...person,
    fullName: 'Omar K. Haddad',
  });

  assert.equal(response.body.visaStatus, 'in_progress');
});
