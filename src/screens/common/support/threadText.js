/** A user who has not entered a name has an empty one. */
export const getAdvisorName = (t, { advisorName }) =>
  advisorName || t('support.yourAdvisor');

export const getThreadTitle = (t, { caseType, topic }) =>
  caseType ? t(`services.types.${caseType}.title`) : topic;
