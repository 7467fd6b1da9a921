import { readBody } from './backend.mjs';

const getOwnerTab = (screen, tab) => [
  { name: 'ClientTabs', params: { screen, params: { tab } } },
];
const getAdvisorTab = screen => [{ name: 'AdvisorTabs', params: { screen } }];
// The route below gives the screen its back button. Account is the cheapest to render.
const getStack = (name, params) => [{ name: 'Account' }, { name, params }];

/** Returns the ids of one record of each kind in the seeded company. */
async function findRecords(owner) {
  const findItem = async (path, predicate = Boolean) =>
    (await readBody(owner.get(path))).items.find(predicate);
  const document = await findItem('/documents');
  return {
    caseId: (
      await findItem(
        '/cases',
        item => item.type === 'visa' && item.stage !== 'completed',
      )
    ).id,
    threadId: (await findItem('/threads')).id,
    customerId: (await findItem('/customers')).id,
    draftId: (await findItem('/invoices?status=draft')).id,
    invoiceId: (await findItem('/invoices?status=overdue')).id,
    taxPeriodId: (
      await findItem('/tax-periods', item => item.taxType === 'vat')
    ).id,
    transactionId: (
      await findItem('/transactions', item => item.direction === 'expense')
    ).id,
    file: {
      path: `/companies/${owner.company.id}/documents/${document.id}/file`,
      fileName: document.fileName,
      mime: document.mime,
    },
  };
}

/**
 * Every screen that loads data. A row is `{ name, routes, presses?, hasEmptyState? }`: `routes` is the stack
 * that shows the screen, and `presses` holds the string keys of the controls to press there.
 */
function listDataScreens(role, records, currentDate) {
  const {
    caseId,
    customerId,
    threadId,
    draftId,
    invoiceId,
    taxPeriodId,
    transactionId,
    file,
  } = records;
  const period = {
    startDate: `${currentDate.slice(0, 4)}-01-01`,
    endDate: currentDate,
  };
  const reports = getOwnerTab('Books', 'reports');
  const hasEmptyState = true;
  return {
    owner: [
      { name: 'home', routes: getOwnerTab('Home'), hasEmptyState },
      { name: 'services', routes: getOwnerTab('Services', 'start') },
      {
        name: 'cases',
        routes: getOwnerTab('Services', 'cases'),
        hasEmptyState,
      },
      {
        name: 'visas',
        routes: getOwnerTab('Services', 'visas'),
        hasEmptyState,
      },
      {
        name: 'documents',
        routes: getOwnerTab('Services', 'documents'),
        hasEmptyState,
      },
      { name: 'invoices', routes: getOwnerTab('Invoices'), hasEmptyState },
      {
        name: 'ledger',
        routes: getOwnerTab('Books', 'transactions'),
        hasEmptyState,
      },
      { name: 'profit-and-loss', routes: reports, hasEmptyState },
      {
        name: 'balance-sheet',
        routes: reports,
        presses: ['reports.balanceSheet'],
        hasEmptyState,
      },
      {
        name: 'cash-flow',
        routes: reports,
        presses: ['reports.cashFlow'],
        hasEmptyState,
      },
      {
        name: 'invoice-aging',
        routes: reports,
        presses: ['reports.unpaidInvoices'],
        hasEmptyState,
      },
      { name: 'tax', routes: getOwnerTab('Books', 'tax') },
      { name: 'support', routes: getOwnerTab('Support'), hasEmptyState },
      { name: 'companies', routes: getStack('CompanyPicker') },
      { name: 'deadlines', routes: getStack('Deadlines') },
      {
        name: 'notifications',
        routes: getStack('Notifications'),
        hasEmptyState,
      },
      { name: 'case', routes: getStack('CaseDetail', { caseId }) },
      { name: 'booking', routes: getStack('BookAppointment', { caseId }) },
      { name: 'thread', routes: getStack('Thread', { threadId }) },
      { name: 'customers', routes: getStack('Customers'), hasEmptyState },
      { name: 'customer', routes: getStack('CustomerDetail', { customerId }) },
      { name: 'invoice', routes: getStack('InvoiceDetail', { invoiceId }) },
      {
        name: 'draft',
        routes: getStack('InvoiceEditor', { invoiceId: draftId }),
      },
      { name: 'credit-note', routes: getStack('CreditNote', { invoiceId }) },
      {
        name: 'transaction',
        routes: getStack('TransactionEditor', { transactionId }),
      },
      {
        name: 'account-entries',
        routes: getStack('AccountEntries', {
          account: 'cash',
          side: 'debit',
          endDate: currentDate,
        }),
        hasEmptyState,
      },
      {
        name: 'cash-flow-entries',
        routes: getStack('CashFlowEntries', {
          rowName: 'net_cash_flow',
          period,
        }),
        hasEmptyState,
      },
      {
        name: 'unpaid-invoices',
        routes: getStack('UnpaidInvoices'),
        hasEmptyState,
      },
      { name: 'tax-period', routes: getStack('TaxPeriod', { taxPeriodId }) },
      {
        name: 'tax-entries',
        routes: getStack('TaxEntries', { taxPeriodId, boxNumber: '9' }),
      },
      { name: 'turnover-entries', routes: getStack('TurnoverEntries') },
      { name: 'file', routes: getStack('FilePreview', file) },
    ],
    advisor: [
      { name: 'queue', routes: getAdvisorTab('Queue'), hasEmptyState },
      { name: 'messages', routes: getAdvisorTab('Messages'), hasEmptyState },
      { name: 'calendar', routes: getAdvisorTab('Calendar'), hasEmptyState },
      { name: 'clients', routes: getStack('Clients'), hasEmptyState },
      { name: 'client', routes: getStack('ClientOverview'), hasEmptyState },
      { name: 'client-books', routes: getStack('ClientBooks') },
      {
        name: 'client-invoices',
        routes: getStack('ClientInvoices'),
        hasEmptyState,
      },
      { name: 'client-thread', routes: getStack('Thread', { threadId }) },
      { name: 'client-case', routes: getStack('CaseDetail', { caseId }) },
    ],
  }[role];
}

/** The forms, sheets and screens without a request of their own. Rows are as in listDataScreens, which must be visited first. */
function listFormScreens(role, { caseId, invoiceId }, currentDate) {
  const account = getStack('Account');
  const invoice = getStack('InvoiceDetail', { invoiceId });
  return {
    owner: [
      { name: 'new-thread', routes: getStack('Thread') },
      { name: 'account', routes: account },
      {
        name: 'language-sheet',
        routes: account,
        presses: ['account.language'],
      },
      { name: 'sign-out-sheet', routes: account, presses: ['account.signOut'] },
      {
        name: 'close-account',
        routes: getStack('CloseAccount'),
        presses: ['closeAccount.submit'],
      },
      {
        name: 'add-company',
        routes: getStack('AddCompany'),
        presses: ['company.add'],
      },
      { name: 'company-settings', routes: getStack('CompanySettings') },
      { name: 'start-company', routes: getStack('StartCompany') },
      {
        name: 'formation',
        routes: getStack('FormationRequest', { type: 'free_zone_setup' }),
        presses: ['stepForm.start', 'common.continue'],
      },
      {
        name: 'visa-request',
        routes: getStack('ServiceRequest', { type: 'visa' }),
        presses: ['stepForm.start'],
      },
      {
        name: 'item-sheet',
        routes: getStack('InvoiceEditor'),
        presses: ['invoices.addItem'],
      },
      {
        name: 'payment-sheet',
        routes: invoice,
        presses: ['invoices.actions.record_payment'],
      },
      { name: 'new-transaction', routes: getStack('TransactionEditor') },
      {
        name: 'file-source-sheet',
        routes: getStack('TransactionEditor'),
        presses: ['books.attachReceipt'],
      },
      { name: 'pending-changes', routes: getStack('PendingChanges') },
    ],
    advisor: [
      { name: 'advisor-account', routes: getAdvisorTab('AdvisorAccount') },
      {
        name: 'publish-slots',
        routes: getStack('PublishSlots', { date: currentDate }),
      },
      { name: 'case-result', routes: getStack('CaseResult', { caseId }) },
    ],
  }[role];
}

/** Returns the seeded user of `role`, scoped to the seeded company, with that role's rows. */
export async function loadScreenTable(backend, role) {
  const owner = await backend.getSeededOwner();
  const records = await findRecords(owner);
  return {
    actor:
      role === 'owner'
        ? owner
        : { ...(await backend.getSeededAdvisor()), company: owner.company },
    dataScreens: listDataScreens(role, records, backend.currentDate),
    formScreens: listFormScreens(role, records, backend.currentDate),
  };
}

/** Opens the app, and waits for the company profile that the screens of the table rely on. */
export async function openWithCompany(phone, actor) {
  await phone.open(actor);
  if (actor.user.role === 'advisor') {
    await phone.showRoutes(getStack('ClientOverview'));
  }
  await phone.getText(actor.company.legalName).waitFor();
}

export async function showScreen(phone, t, { routes, presses = [] }) {
  await phone.showRoutes(routes);
  for (const key of presses) {
    await phone.pressText(t(key));
  }
}
