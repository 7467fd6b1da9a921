export const COMPANY_LIST_KEY = ['companyList'];

/** Every query of a company starts with this key, so one invalidation refreshes all of them. */
export const getCompanyKey = companyId => ['companies', companyId];

/** Starts the keys of the notification list and of the unread counts, which span companies. */
export const NOTIFICATIONS_KEY = ['notifications'];
