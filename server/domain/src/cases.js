import * as yup from 'yup';
import { createChoiceField, createTextField } from './fields.js';
import { DOCUMENT_KINDS } from './services.js';

/** The stages that a timeline shows. `awaiting_documents` is part of `in_review`. */
export const CASE_MILESTONES = [
  'submitted',
  'in_review',
  'with_authority',
  'approved',
  'completed',
];
export const CLOSED_STAGES = ['completed', 'rejected', 'cancelled'];
export const CASE_STAGES = [
  ...CASE_MILESTONES,
  'awaiting_documents',
  'rejected',
  'cancelled',
];
export const VISA_STEPS = [
  'entry_permit',
  'medical_test',
  'biometrics',
  'residence',
];
const MAX_NOTE_LENGTH = 1000;

/** The legal next stages by role and current stage. The usual next stage comes first. */
const TRANSITIONS = {
  client: { submitted: ['cancelled'] },
  advisor: {
    submitted: ['in_review'],
    in_review: ['with_authority', 'awaiting_documents', 'rejected'],
    awaiting_documents: ['in_review'],
    with_authority: ['approved', 'rejected'],
    approved: ['completed'],
  },
};

export const listNextStages = (stage, role) => TRANSITIONS[role][stage] ?? [];

export const isCaseOpen = ({ stage }) => !CLOSED_STAGES.includes(stage);

export function getMilestoneIndex(stage) {
  return CASE_MILESTONES.indexOf(
    stage === 'awaiting_documents' ? 'in_review' : stage,
  );
}

/** Returns who acts next: "client", "advisor", "authority", or null for a closed case. */
export function getCaseTurn({ stage, missingDocumentCount }) {
  if (CLOSED_STAGES.includes(stage)) {
    return null;
  }
  if (stage === 'awaiting_documents' && missingDocumentCount > 0) {
    return 'client';
  }
  return stage === 'with_authority' ? 'authority' : 'advisor';
}

export const isDocumentMissing = ({ status }) =>
  status === 'requested' || status === 'rejected';

const createNoteField = () => createTextField(MAX_NOTE_LENGTH);

/** A note that is required when the sibling field `fieldName` is "rejected". */
function createReasonField(fieldName) {
  return createNoteField().when(fieldName, ([value], field) =>
    value === 'rejected' ? field.required('reason_required') : field,
  );
}

export const stageChangeSchema = yup.object({
  stage: createChoiceField(CASE_STAGES).required('required'),
  note: createReasonField('stage'),
});

/** `label` names the document's holder, or the document itself when `kind` is "other". */
export const documentRequestSchema = yup.object({
  kind: createChoiceField(DOCUMENT_KINDS).required('required'),
  label: createTextField().when('kind', ([kind], field) =>
    kind === 'other' ? field.required('required') : field,
  ),
  note: createNoteField(),
});

/** Status "requested" asks for a listed document again. */
export const documentReviewSchema = yup.object({
  status: createChoiceField(['accepted', 'rejected', 'requested']).required(
    'required',
  ),
  note: createReasonField('status'),
});

/**
 * Groups a case's events into `{ stage, state, events }` per milestone. `state` is "done",
 * "current" or "upcoming". A rejection or cancellation ends the list, with its stage as its state.
 */
export function buildTimeline({ stage, events }) {
  const currentIndex = getMilestoneIndex(stage);
  const milestones = CASE_MILESTONES.map((milestone, index) => {
    const milestoneEvents = events.filter(
      event => getMilestoneIndex(event.stage) === index,
    );
    const reachedState =
      index === currentIndex && stage !== 'completed' ? 'current' : 'done';
    return {
      stage: milestone,
      state: milestoneEvents.length > 0 ? reachedState : 'upcoming',
      events: milestoneEvents,
    };
  });
  if (currentIndex >= 0) {
    return milestones;
  }
  return [
    ...milestones.filter(({ state }) => state === 'done'),
    { stage, state: stage, events: events.slice(-1) },
  ];
}

/** A file of one named person is never offered for another. Either name may be unknown. */
export function canReuseForHolder(sourceHolderName, holderName) {
  return (
    !sourceHolderName ||
    !holderName ||
    sourceHolderName.toLowerCase() === holderName.toLowerCase()
  );
}
