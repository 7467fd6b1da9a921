openapi: 3.0.3
info:
  title: Marsa API
  version: 1.0.0
  description: |
    Money and quantities are decimal strings, and calendar dates are YYYY-MM-DD.
    This contract fixes shapes; the schemas of @marsa/domain normalise and check values.
    `x-roles` lists the roles that may call an operation. Without it, a GET is open to both roles
    and any other method to clients only.
servers:
  - url: /
security:
  - bearerToken: []
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
paths:
  # Health
  /health:
    $ref: 'openapi/health.yaml#/paths/health'

  # Auth
  /auth/code:
    $ref: 'openapi/auth.yaml#/paths/code'
  /auth/verify:
    $ref: 'openapi/auth.yaml#/paths/verify'
  /auth/sign-out:
    $ref: 'openapi/auth.yaml#/paths/signOut'
  /me:
    $ref: 'openapi/auth.yaml#/paths/me'
  /me/close:
    $ref: 'openapi/auth.yaml#/paths/close'

  # Companies
  /companies:
    $ref: 'openapi/companies.yaml#/paths/companies'
  /companies/{companyId}:
    $ref: 'openapi/companies.yaml#/paths/company'
  /companies/{companyId}/first-steps:
    $ref: 'openapi/firstSteps.yaml#/paths/firstSteps'

  # Appointments
  /advisor/slots:
    $ref: 'openapi/appointments.yaml#/paths/advisorSlots'
  /advisor/slots/{slotId}:
    $ref: 'openapi/appointments.yaml#/paths/advisorSlot'
  /companies/{companyId}/cases/{caseId}/slots:
    $ref: 'openapi/appointments.yaml#/paths/caseSlots'
  /companies/{companyId}/cases/{caseId}/appointment:
    $ref: 'openapi/appointments.yaml#/paths/caseAppointment'

  # People
  /companies/{companyId}/people:
    $ref: 'openapi/people.yaml#/paths/people'
  /companies/{companyId}/people/{personId}:
    $ref: 'openapi/people.yaml#/paths/person'

  # Cases
  /formations:
    $ref: 'openapi/cases.yaml#/paths/formations'
  /companies/{companyId}/cases:
    $ref: 'openapi/cases.yaml#/paths/cases'
  /companies/{companyId}/cases/{caseId}:
    $ref: 'openapi/cases.yaml#/paths/case'
  /companies/{companyId}/cases/{caseId}/stage:
    $ref: 'openapi/cases.yaml#/paths/stage'
  /companies/{companyId}/cases/{caseId}/steps:
    $ref: 'openapi/cases.yaml#/paths/steps'

  # Case documents
  /companies/{companyId}/cases/{caseId}/documents:
    $ref: 'openapi/documents.yaml#/paths/caseDocuments'
  /companies/{companyId}/cases/{caseId}/files:
    $ref: 'openapi/documents.yaml#/paths/caseFiles'
  /companies/{companyId}/documents:
    $ref: 'openapi/documents.yaml#/paths/documents'
  /companies/{companyId}/documents/{documentId}:
    $ref: 'openapi/documents.yaml#/paths/document'
  /companies/{companyId}/documents/{documentId}/file:
    $ref: 'openapi/documents.yaml#/paths/file'
  /companies/{companyId}/documents/{documentId}/reuse:
    $ref: 'openapi/documents.yaml#/paths/reuse'
  /companies/{companyId}/documents/{documentId}/review:
    $ref: 'openapi/documents.yaml#/paths/review'

  # Advisors
  /advisors:
    $ref: 'openapi/advisors.yaml#/paths/advisors'
  /advisor/cases:
    $ref: 'openapi/advisors.yaml#/paths/queueCases'
  /advisor/queue-counts:
    $ref: 'openapi/advisors.yaml#/paths/queueCounts'
  /advisor/unassigned-companies:
    $ref: 'openapi/advisors.yaml#/paths/unassignedCompanies'
  /advisor/claims:
    $ref: 'openapi/advisors.yaml#/paths/claims'
  /companies/{companyId}/hand-over:
    $ref: 'openapi/advisors.yaml#/paths/handOver'

  # Messages
  /advisor/threads:
    $ref: 'openapi/messages.yaml#/paths/advisorThreads'
  /unread-threads:
    $ref: 'openapi/messages.yaml#/paths/unreadThreads'
  /companies/{companyId}/threads:
    $ref: 'openapi/messages.yaml#/paths/threads'
  /companies/{companyId}/threads/{threadId}:
    $ref: 'openapi/messages.yaml#/paths/thread'
  /companies/{companyId}/threads/{threadId}/messages:
    $ref: 'openapi/messages.yaml#/paths/messages'
  /companies/{companyId}/threads/{threadId}/attachments:
    $ref: 'openapi/messages.yaml#/paths/attachments'
  /companies/{companyId}/threads/{threadId}/messages/{messageId}/read:
    $ref: 'openapi/messages.yaml#/paths/read'
  /companies/{companyId}/threads/{threadId}/messages/{messageId}/file:
    $ref: 'openapi/messages.yaml#/paths/file'

  # Notifications
  /notifications:
    $ref: 'openapi/notifications.yaml#/paths/notifications'
  /notifications/unread-count:
    $ref: 'openapi/notifications.yaml#/paths/unreadCount'
  /notifications/read:
    $ref: 'openapi/notifications.yaml#/paths/read'

  # Customers
  /companies/{companyId}/customers:
    $ref: 'openapi/customers.yaml#/paths/customers'
  /companies/{companyId}/customers/{customerId}:
    $ref: 'openapi/customers.yaml#/paths/customer'
  /companies/{companyId}/customers/{customerId}/balance:
    $ref: 'openapi/customers.yaml#/paths/balance'

  # Invoice documents
  /companies/{companyId}/logo:
    $ref: 'openapi/invoiceDocuments.yaml#/paths/logo'
  /companies/{companyId}/invoices/{invoiceId}/pdf:
    $ref: 'openapi/invoiceDocuments.yaml#/paths/invoicePdf'
  /companies/{companyId}/invoices/{invoiceId}/credit-notes/{creditNoteId}/pdf:
    $ref: 'openapi/invoiceDocuments.yaml#/paths/creditNotePdf'
  /companies/{companyId}/invoices/{invoiceId}/emails:
    $ref: 'openapi/invoiceDocuments.yaml#/paths/emails'

  # Invoices
  /companies/{companyId}/unpaid-totals:
    $ref: 'openapi/invoices.yaml#/paths/unpaidTotals'
  /companies/{companyId}/line-suggestions:
    $ref: 'openapi/invoices.yaml#/paths/lineSuggestions'
  /companies/{companyId}/invoices:
    $ref: 'openapi/invoices.yaml#/paths/invoices'
  /companies/{companyId}/invoices/{invoiceId}:
    $ref: 'openapi/invoices.yaml#/paths/invoice'
  /companies/{companyId}/invoices/{invoiceId}/history:
    $ref: 'openapi/settlements.yaml#/paths/history'
  /companies/{companyId}/invoices/{invoiceId}/payments:
    $ref: 'openapi/settlements.yaml#/paths/payments'
  /companies/{companyId}/invoices/{invoiceId}/payments/{paymentId}/reverse:
    $ref: 'openapi/settlements.yaml#/paths/paymentReversal'
  /companies/{companyId}/invoices/{invoiceId}/credit-notes:
    $ref: 'openapi/settlements.yaml#/paths/creditNotes'
  /companies/{companyId}/invoices/{invoiceId}/refunds:
    $ref: 'openapi/settlements.yaml#/paths/refunds'
  /companies/{companyId}/invoices/{invoiceId}/void:
    $ref: 'openapi/settlements.yaml#/paths/void'
  /companies/{companyId}/invoices/{invoiceId}/send:
    $ref: 'openapi/invoices.yaml#/paths/send'

  # Ledger
  /companies/{companyId}/transactions:
    $ref: 'openapi/ledger.yaml#/paths/transactions'
  /companies/{companyId}/transactions/{transactionId}:
    $ref: 'openapi/ledger.yaml#/paths/transaction'
  /companies/{companyId}/transactions/{transactionId}/receipt:
    $ref: 'openapi/ledger.yaml#/paths/receipt'

  # Reports
  /companies/{companyId}/reports/profit-and-loss:
    $ref: 'openapi/reports.yaml#/paths/profitAndLoss'
  /companies/{companyId}/reports/balance-sheet:
    $ref: 'openapi/reports.yaml#/paths/balanceSheet'
  /companies/{companyId}/reports/entries:
    $ref: 'openapi/reports.yaml#/paths/entries'
  /companies/{companyId}/reports/cash-flow:
    $ref: 'openapi/cash.yaml#/paths/cashFlow'
  /companies/{companyId}/reports/cash-position:
    $ref: 'openapi/cash.yaml#/paths/cashPosition'
  /companies/{companyId}/reports/invoice-aging:
    $ref: 'openapi/aging.yaml#/paths/invoiceAging'
  /companies/{companyId}/reports/unpaid-invoices:
    $ref: 'openapi/aging.yaml#/paths/unpaidInvoices'

  # Exports
  /companies/{companyId}/exports/transactions:
    $ref: 'openapi/exports.yaml#/paths/transactions'
  /companies/{companyId}/exports/invoices:
    $ref: 'openapi/exports.yaml#/paths/invoices'
  /companies/{companyId}/exports/unpaid-invoices:
    $ref: 'openapi/exports.yaml#/paths/unpaidInvoices'
  /companies/{companyId}/exports/profit-and-loss:
    $ref: 'openapi/exports.yaml#/paths/profitAndLoss'
  /companies/{companyId}/exports/balance-sheet:
    $ref: 'openapi/exports.yaml#/paths/balanceSheet'
  /companies/{companyId}/exports/cash-flow:
    $ref: 'openapi/exports.yaml#/paths/cashFlow'
  /companies/{companyId}/exports/tax-returns/{taxPeriodId}:
    $ref: 'openapi/exports.yaml#/paths/taxReturn'

  # Tax
  /companies/{companyId}/vat-threshold:
    $ref: 'openapi/tax.yaml#/paths/vatThreshold'
  /companies/{companyId}/vat-threshold/entries:
    $ref: 'openapi/tax.yaml#/paths/turnoverEntries'
  /companies/{companyId}/tax-periods:
    $ref: 'openapi/tax.yaml#/paths/periods'
  /companies/{companyId}/tax-periods/{taxPeriodId}/summary:
    $ref: 'openapi/tax.yaml#/paths/summary'
  /companies/{companyId}/tax-periods/{taxPeriodId}/entries:
    $ref: 'openapi/tax.yaml#/paths/entries'
  /companies/{companyId}/tax-periods/{taxPeriodId}/inputs:
    $ref: 'openapi/tax.yaml#/paths/inputs'
  /companies/{companyId}/tax-periods/{taxPeriodId}/filed-elsewhere:
    $ref: 'openapi/tax.yaml#/paths/filedElsewhere'
  /companies/{companyId}/tax-periods/{taxPeriodId}/disclosures:
    $ref: 'openapi/tax.yaml#/paths/disclosures'
  /companies/{companyId}/tax-periods/{taxPeriodId}/payments:
    $ref: 'openapi/tax.yaml#/paths/payments'
  /companies/{companyId}/tax-periods/{taxPeriodId}/payments/{taxPaymentId}:
    $ref: 'openapi/tax.yaml#/paths/payment'
  /companies/{companyId}/cases/{caseId}/snapshot:
    $ref: 'openapi/tax.yaml#/paths/snapshot'

  # Deadlines
  /companies/{companyId}/deadlines:
    $ref: 'openapi/deadlines.yaml#/paths/deadlines'
