import { createQuerySerializer } from 'openapi-fetch';

const serializeQuery = createQuerySerializer();

/** Returns the download path of the CSV export `name`, such as "transactions". */
export const getExportPath = (companyId, name, query = {}) =>
  `/companies/${companyId}/exports/${name}?${serializeQuery(query)}`;
