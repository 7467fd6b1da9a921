import { createRuleError } from '../../http/errors.js';
import { runWithCompanyLock } from '../lock.js';
import { updateCompany } from '../queries.js';
import { deleteUnusedLogo, insertLogo } from './queries.js';
import { getLogoErrorCode } from './validation.js';

/** @param {{ fileKey: string, mime: string } | null} file Null removes the logo. */
async function replaceLogo({ pool, fileStore }, companyId, file) {
  const { company, deletedLogo } = await runWithCompanyLock(
    pool,
    companyId,
    async (client, { logoId: previousLogoId }) => {
      const logo = file && (await insertLogo(client, { companyId, ...file }));
      return {
        company: await updateCompany(client, companyId, {
          logoId: logo?.id ?? null,
        }),
        deletedLogo: await deleteUnusedLogo(client, companyId, previousLogoId),
      };
    },
  );
  if (deletedLogo) {
    await fileStore.delete(deletedLogo.fileKey);
  }
  return company;
}

/** Makes a stored upload the company's logo, and returns the company. */
export async function setLogo(dependencies, companyId, { fileKey, mime }) {
  const { fileStore } = dependencies;
  const errorCode = await getLogoErrorCode(await fileStore.read(fileKey), mime);
  if (errorCode) {
    await fileStore.delete(fileKey);
    throw createRuleError(
      errorCode,
      'Expected a decodable image of at most 2 MB, and a PNG of at most 4000 pixels a side',
      'file',
    );
  }
  return replaceLogo(dependencies, companyId, { fileKey, mime });
}

export const removeLogo = (dependencies, companyId) =>
  replaceLogo(dependencies, companyId, null);
