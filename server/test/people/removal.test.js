import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { changeStage } from '../../dev/caseActions.js';
import { createVisaCase } from '../support/cases.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const removePerson = (owner, person) => owner.delete(`/people/${person.id}`);

async function createRemovedPerson(fields) {
  const owner = await server.createOwner();
  const person = await createPerson(owner, fields);
  await readBody(removePerson(owner, person));
  return { owner, person };
}

test('does not list a removed person', async () => {
  const { owner } = await createRemovedPerson();

  assert.deepEqual((await owner.get('/people')).body.items, []);
});

test('accepts a repeated removal', async () => {
  const { owner, person } = await createRemovedPerson();

  assert.equal((await removePerson(owner, person)).status, 204);
});

test('erases the passport number of a removed person', async () => {
  const { owner, person } = await createRemovedPerson();

  assert.equal((await owner.get(`/people/${person.id}`)).body.passportNo, null);
});

test('drops the visa deadline of a removed person', async () => {
  const { owner } = await createRemovedPerson({ visaExpiry: '2027-07-01' });

  const { items } = await readBody(owner.get('/deadlines'));

  assert.deepEqual(
    items.filter(({ kind }) => kind === 'visa'),
    [],
  );
});

test('refuses to edit a removed person', async () => {
  const { owner, person } = await createRemovedPerson();

  assert.equal((await owner.put(`/people/${person.id}`, person)).status, 404);
});

test('refuses a visa case for a removed person', async () => {
  const { owner, person } = await createRemovedPerson();

  const { body } = await owner.post('/cases', {
    type: 'visa',
    formData: { personId: person.id, visaType: 'investor' },
  });

  assert.equal(body.code, 'person_not_found');
});

test('refuses to remove a person who has an open case', async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner);
  await createVisaCase(owner, person);

  const { body } = await removePerson(owner, person);

  assert.equal(body.code, 'person_has_open_case');
});

test("keeps a removed person's name on a closed case", async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner, { fullName: 'Nadia Karim' });
  const visaCase = await createVisaCase(owner, person);
  await readBody(changeStage(owner, visaCase, 'cancelled'));
  await readBody(removePerson(owner, person));

  const { body } = await owner.get(`/cases/${visaCase.id}`);

  assert.equal(body.personName, 'Nadia Karim');
});
