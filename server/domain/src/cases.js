/** The stages that a timeline shows. `awaiting_documents` is part of `in_review`. */
export const CASE_MILESTONES = [
  'submitted',
  'in_review',
  'with_authority',
  'approved',
  'completed',
];
export const CLOSED_STAGES = ['completed', 'rejected', 'cancelled'];

export function getMilestoneIndex(stage) {
  return CASE_MILESTONES.indexOf(
    stage === 'awaiting_documents' ? 'in_review' : stage,
  );
}
