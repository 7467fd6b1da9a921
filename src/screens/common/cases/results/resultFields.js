/** How each field of the CASE_RESULTS schemas is entered: "date", or a `kind` of TextField. */
export const RESULT_FIELD_KINDS = {
  legalName: 'name',
  licenceNo: 'identifier',
  licenceIssueDate: 'date',
  licenceExpiry: 'date',
  visaExpiry: 'date',
  eidExpiry: 'date',
  trn: 'digits',
  vatRegistrationDate: 'date',
  vatPeriodEnd: 'date',
  ctTrn: 'digits',
  filingReference: 'identifier',
};
