import { COMPANY_LIST_KEY } from '../hooks/queryKeys';
import { getInitials } from '../utils/text';

/** The allow-list of queries that reach storage, which is not encrypted. */

const MAX_PAGE_COUNT = 4;
const LIST_RESOURCES = ['customers', 'invoices', 'transactions'];
const WHOLE_QUERIES = ['profile', 'firstSteps', 'unpaidTotals'];
const CASE_CARD_FIELDS = [
  'id',
  'number',
  'companyId',
  'type',
  'stage',
  'dueDate',
  'missingDocumentCount',
  'unreviewedDocumentCount',
  'createdAt',
  'updatedAt',
];

/** Leaves out the person, the result and the form data. A visa's type is part of its card's title. */
const redactCase = serviceCase => ({
  ...Object.fromEntries(
    CASE_CARD_FIELDS.map(name => [name, serviceCase[name]]),
  ),
  formData: { visaType: serviceCase.formData.visaType },
});

/** Initials tell two visa deadlines apart without storing a name. */
const redactDeadline = ({ personName, ...deadline }) => ({
  ...deadline,
  personName: personName && getInitials(personName),
});

function limitPages(data, mapItem = item => item) {
  return data.pages
    ? {
        pages: data.pages
          .slice(0, MAX_PAGE_COUNT)
          .map(page => ({ ...page, items: page.items.map(mapItem) })),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
}

/** Returns the part of a query's `data` that may be stored, or undefined. */
export function selectPersistedData(queryKey, data) {
  const [scope, , resource, kind, filter] = queryKey;
  if (scope === COMPANY_LIST_KEY[0]) {
    return limitPages(data);
  }
  if (scope !== 'companies') {
    return undefined;
  }
  if (resource === 'cases' && kind === 'list') {
    return limitPages(data, redactCase);
  }
  if (resource === 'deadlines') {
    return { ...data, items: data.items.map(redactDeadline) };
  }
  const isAllowed =
    WHOLE_QUERIES.includes(resource) ||
    (LIST_RESOURCES.includes(resource) &&
      (kind === 'detail' || (kind === 'list' && !filter.search)));
  return isAllowed ? limitPages(data) : undefined;
}

/** When storage is full, sent invoices' and other records' details go first. Lists and drafts are kept longest. */
export const isEvictedFirst = (queryKey, data) =>
  queryKey[3] === 'detail' && data.status !== 'draft';
