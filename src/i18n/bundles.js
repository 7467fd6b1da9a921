import accountAr from './ar/account.json';
import accountEn from './en/account.json';
import activitiesAr from './ar/activities.json';
import activitiesEn from './en/activities.json';
import appointmentsAr from './ar/appointments.json';
import appointmentsEn from './en/appointments.json';
import booksAr from './ar/books.json';
import booksEn from './en/books.json';
import advisorAr from './ar/advisor.json';
import advisorEn from './en/advisor.json';
import caseDocumentsAr from './ar/caseDocuments.json';
import caseDocumentsEn from './en/caseDocuments.json';
import casesAr from './ar/cases.json';
import casesEn from './en/cases.json';
import commonAr from './ar/common.json';
import commonEn from './en/common.json';
import companiesAr from './ar/companies.json';
import companiesEn from './en/companies.json';
import customersAr from './ar/customers.json';
import customersEn from './en/customers.json';
import filesAr from './ar/files.json';
import filesEn from './en/files.json';
import deadlinesAr from './ar/deadlines.json';
import deadlinesEn from './en/deadlines.json';
import homeAr from './ar/home.json';
import homeEn from './en/home.json';
import invoiceDocumentsAr from './ar/invoiceDocuments.json';
import invoiceDocumentsEn from './en/invoiceDocuments.json';
import invoicesAr from './ar/invoices.json';
import invoicesEn from './en/invoices.json';
import jurisdictionsAr from './ar/jurisdictions.json';
import jurisdictionsEn from './en/jurisdictions.json';
import peopleAr from './ar/people.json';
import peopleEn from './en/people.json';
import notificationsAr from './ar/notifications.json';
import notificationsEn from './en/notifications.json';
import reportsAr from './ar/reports.json';
import reportsEn from './en/reports.json';
import servicesAr from './ar/services.json';
import servicesEn from './en/services.json';
import supportAr from './ar/support.json';
import supportEn from './en/support.json';
import syncAr from './ar/sync.json';
import syncEn from './en/sync.json';
import taxAr from './ar/tax.json';
import taxEn from './en/tax.json';

/** One file per feature and language. They merge into one tree, so each adds its own `errors`. */
export const STRING_BUNDLES = [
  { en: accountEn, ar: accountAr },
  { en: activitiesEn, ar: activitiesAr },
  { en: appointmentsEn, ar: appointmentsAr },
  { en: booksEn, ar: booksAr },
  { en: advisorEn, ar: advisorAr },
  { en: caseDocumentsEn, ar: caseDocumentsAr },
  { en: casesEn, ar: casesAr },
  { en: commonEn, ar: commonAr },
  { en: companiesEn, ar: companiesAr },
  { en: customersEn, ar: customersAr },
  { en: filesEn, ar: filesAr },
  { en: deadlinesEn, ar: deadlinesAr },
  { en: homeEn, ar: homeAr },
  { en: invoiceDocumentsEn, ar: invoiceDocumentsAr },
  { en: invoicesEn, ar: invoicesAr },
  { en: jurisdictionsEn, ar: jurisdictionsAr },
  { en: peopleEn, ar: peopleAr },
  { en: notificationsEn, ar: notificationsAr },
  { en: reportsEn, ar: reportsAr },
  { en: servicesEn, ar: servicesAr },
  { en: supportEn, ar: supportAr },
  { en: syncEn, ar: syncAr },
  { en: taxEn, ar: taxAr },
];
