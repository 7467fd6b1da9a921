const LOGO_ROUTE = '/companies/{companyId}/logo';

/** @returns {Promise<import('./companies').Company>} */
export const uploadLogo = (client, companyId, file) =>
  client.upload(LOGO_ROUTE, { path: { companyId }, file });

/** @returns {Promise<import('./companies').Company>} */
export const removeLogo = (client, companyId) =>
  client.delete(LOGO_ROUTE, { path: { companyId } });

export const getLogoUrl = (apiUrl, logoId) => `${apiUrl}/logos/${logoId}`;
