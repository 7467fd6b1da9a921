import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CASE_STAGES } from '@marsa/domain/cases';
import { readBody } from '../../dev/actors.js';
import {
  advanceCase,
  changeStage,
  completeCase,
} from '../../dev/caseActions.js';
import {
  createCase,
  createParties,
  createRenewalCase,
  createVisaCase,
} from '../support/cases.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const RESULT = { eidExpiry: '2029-06-01' };
const EXPECTED_MOVES = {
  submitted: { owner: ['cancelled'], advisor: ['in_review'] },
  in_review: {
    owner: [],
    advisor: ['awaiting_documents', 'rejected', 'with_authority'],
  },
  awaiting_documents: { owner: [], advisor: ['in_review'] },
  with_authority: { owner: [], advisor: ['approved', 'rejected'] },
  approved: { owner: [], advisor: ['completed'] },
  completed: { owner: [], advisor: [] },
  rejected: { owner: [], advisor: [] },
  cancelled: { owner: [], advisor: [] },
};

async function createCaseInStage({ owner, advisor }, stage) {
  const serviceCase = await createCase(owner, 'emirates_id', {
    personId: (await createPerson(owner)).id,
  });
  if (stage === 'completed') {
    await readBody(completeCase(advisor, serviceCase, RESULT));
  } else if (stage === 'rejected') {
    await advanceCase(advisor, serviceCase, 'in_review');
    await readBody(
      changeStage(advisor, serviceCase, stage, { note: 'Passport expired' }),
    );
  } else if (stage === 'cancelled') {
    await readBody(changeStage(owner, serviceCase, stage));
  } else {
    await advanceCase(advisor, serviceCase, stage);
  }
  return serviceCase;
}

/** Tries every stage as the next one, and returns those that the server accepts. */
async function listAcceptedMoves(stage, role) {
  const parties = await createParties(server);
  const acceptedStages = [];
  let serviceCase = await createCaseInStage(parties, stage);
  for (const nextStage of CASE_STAGES.toSorted()) {
    const response = await changeStage(parties[role], serviceCase, nextStage, {
      note: 'A note',
      result: RESULT,
    });
    if (response.ok) {
      acceptedStages.push(nextStage);
      serviceCase = await createCaseInStage(parties, stage);
    } else {
      assert.equal(response.body.code, 'illegal_stage_change');
    }
  }
  return acceptedStages;
}

for (const [stage, movesByRole] of Object.entries(EXPECTED_MOVES)) {
  for (const [role, expectedStages] of Object.entries(movesByRole)) {
    test(`the ${role} can move a case from ${stage} to [${expectedStages}] only`, async () => {
      assert.deepEqual(await listAcceptedMoves(stage, role), expectedStages);
    });
  }
}

test('records the author, time and note of a stage change', async () => {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createRenewalCase(owner);
  server.setTime('2027-06-02T08:00:00Z');

  const { body } = await changeStage(advisor, serviceCase, 'in_review', {
    note: 'Started',
  });

  assert.deepEqual(body.events.at(-1), {
    stage: 'in_review',
    authorName: 'Sara Khalil',
    note: 'Started',
    createdAt: '2027-06-02T08:00:00.000Z',
  });
});

test('answers a repeated stage change with the case, and records it once', async () => {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createRenewalCase(owner);
  const id = randomUUID();
  await changeStage(advisor, serviceCase, 'in_review', { id });

  const { body } = await changeStage(advisor, serviceCase, 'in_review', { id });

  assert.deepEqual(
    body.events.map(({ stage }) => stage),
    ['submitted', 'in_review'],
  );
});

test('requires a reason for a rejection', async () => {
  const parties = await createParties(server);
  const serviceCase = await createCaseInStage(parties, 'in_review');

  const { body } = await changeStage(parties.advisor, serviceCase, 'rejected', {
    note: '  ',
  });

  assert.deepEqual(body.fields, { note: 'reason_required' });
});

test('applies one of a concurrent cancellation and review', async () => {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createRenewalCase(owner);

  const responses = await Promise.all([
    changeStage(owner, serviceCase, 'cancelled'),
    changeStage(advisor, serviceCase, 'in_review'),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('e-mails the owner when documents are needed', async () => {
  const { owner, advisor } = await createParties(server);
  await advanceCase(
    advisor,
    await createRenewalCase(owner),
    'awaiting_documents',
  );

  await server.runJobs();

  assert.deepEqual(
    server.listEmails(owner.user.email).map(({ subject }) => subject),
    ['Documents needed: Licence renewal'],
  );
});

test('refuses a second open case for the same subject', async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner);
  await createVisaCase(owner, person);

  const { body } = await owner.post('/cases', {
    type: 'visa',
    formData: { personId: person.id, visaType: 'golden' },
  });

  assert.equal(body.code, 'case_already_open');
});

test("refuses a visa case for another company's person", async () => {
  const person = await createPerson(await server.createOwner());
  const owner = await server.createOwner();

  const { body } = await owner.post('/cases', {
    type: 'visa',
    formData: { personId: person.id, visaType: 'golden' },
  });

  assert.deepEqual(body.fields, { personId: 'person_not_found' });
});

test('keeps only the visa steps that remain ticked', async () => {
  const { owner, advisor } = await createParties(server);
  const path = `/cases/${(await createVisaCase(owner, await createPerson(owner))).id}/steps`;
  await advisor.post(path, { step: 'entry_permit', isDone: true });
  await advisor.post(path, { step: 'medical_test', isDone: true });

  const { body } = await advisor.post(path, {
    step: 'medical_test',
    isDone: false,
  });

  assert.deepEqual(body.completedSteps, ['entry_permit']);
});
