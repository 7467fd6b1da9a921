import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeline, canReuseForHolder, getCaseTurn } from '../src/cases.js';

function describeTimeline(stages) {
  const timeline = buildTimeline({
    stage: stages.at(-1),
    events: stages.map(stage => ({ stage })),
  });
  return timeline.map(({ stage, state }) => `${stage}:${state}`);
}

test('shows awaiting_documents as the review milestone', () => {
  assert.deepEqual(
    describeTimeline(['submitted', 'in_review', 'awaiting_documents']),
    [
      'submitted:done',
      'in_review:current',
      'with_authority:upcoming',
      'approved:upcoming',
      'completed:upcoming',
    ],
  );
});

test('ends the timeline at a rejection', () => {
  assert.deepEqual(describeTimeline(['submitted', 'in_review', 'rejected']), [
    'submitted:done',
    'in_review:done',
    'rejected:rejected',
  ]);
});

test("is the client's turn while a requested document is missing", () => {
  assert.equal(
    getCaseTurn({ stage: 'awaiting_documents', missingDocumentCount: 1 }),
    'client',
  );
});

test("is the advisor's turn once every requested document is uploaded", () => {
  assert.equal(
    getCaseTurn({ stage: 'awaiting_documents', missingDocumentCount: 0 }),
    'advisor',
  );
});

test("does not offer one person's file for another", () => {
  assert.equal(canReuseForHolder('Layla Mansour', 'Omar Haddad'), false);
});

test('offers a file for the same name in another letter case', () => {
  assert.equal(canReuseForHolder('LAYLA MANSOUR', 'Layla Mansour'), true);
});
