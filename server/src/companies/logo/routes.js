import { Router } from 'express';
import { requireClient } from '../../auth/guards.js';
import { storeUpload } from '../../files/uploads.js';
import { requireFound } from '../../http/errors.js';
import { isUuidKey } from '../../http/pagination.js';
import { findLogo } from './queries.js';
import { removeLogo, setLogo } from './service.js';

const LOGO_PATH = '/companies/:companyId/logo';

/** Serves logos without a session, by random id, to the pay page and the app. */
export function createPublicLogoRouter({ pool, fileStore }) {
  return Router().get('/logos/:logoId', async ({ params }, response) => {
    const { fileKey, mime } = requireFound(
      isUuidKey(params.logoId) && (await findLogo(pool, params.logoId)),
      'logo',
    );
    const bytes = await fileStore.read(fileKey);
    response
      .type(mime)
      .set('Cache-Control', 'private, max-age=31536000, immutable')
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .send(bytes);
  });
}

export function createLogoRouter(dependencies) {
  const router = Router();

  router.post(LOGO_PATH, requireClient, async (request, response) => {
    const file = await storeUpload(dependencies, request, { imagesOnly: true });
    response.json(await setLogo(dependencies, request.company.id, file));
  });

  router.delete(LOGO_PATH, requireClient, async ({ company }, response) => {
    response.json(await removeLogo(dependencies, company.id));
  });

  return router;
}
