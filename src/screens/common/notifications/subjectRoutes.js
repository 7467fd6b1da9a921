/** The icon and the screen of each subject type. A `company` subject has no screen of its own. */
const SUBJECTS = {
  case: { icon: 'briefcase-outline', name: 'CaseDetail', idParam: 'caseId' },
  invoice: {
    icon: 'receipt-text-outline',
    name: 'InvoiceDetail',
    idParam: 'invoiceId',
  },
  thread: { icon: 'chat-outline', name: 'Thread', idParam: 'threadId' },
  taxPeriod: {
    icon: 'percent-outline',
    name: 'TaxPeriod',
    idParam: 'taxPeriodId',
  },
  deadlines: { icon: 'calendar-clock-outline', name: 'Deadlines' },
};

export const getSubjectIcon = subject =>
  SUBJECTS[subject.type]?.icon ?? 'domain';

/** Returns `{ name, params }`, or undefined when the subject has no screen. */
export function getSubjectRoute(subject) {
  const { name, idParam } = SUBJECTS[subject.type] ?? {};
  return name && { name, params: idParam && { [idParam]: subject.id } };
}
