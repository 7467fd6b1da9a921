/** The icon and the screen of each subject type. `ownerName` replaces a screen that only an advisor has. */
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
  company: { icon: 'domain', name: 'ClientOverview', ownerName: 'Thread' },
  deadlines: { icon: 'calendar-clock-outline', name: 'Deadlines' },
};

export const getSubjectIcon = subject =>
  SUBJECTS[subject.type]?.icon ?? 'bell-outline';

/** Returns `{ name, params }`, or undefined for a subject type that this version does not know. */
export function getSubjectRoute(subject, isOwner) {
  const { name, ownerName = name, idParam } = SUBJECTS[subject.type] ?? {};
  return (
    name && {
      name: isOwner ? ownerName : name,
      params: idParam && { [idParam]: subject.id },
    }
  );
}
