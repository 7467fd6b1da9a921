import { readBody } from '../../dev/actors.js';
import { uploadDocument } from '../../dev/caseActions.js';
import { PDF_FILE } from './files.js';

export function buildSetupRequest(shares = ['60', '40']) {
  return {
    type: 'free_zone_setup',
    formData: {
      jurisdiction: 'dmcc',
      legalForm: 'fzco',
      tradeNames: ['Sandline Labs', 'Sandline Works', 'Dune Signal'],
      activities: ['software_development'],
      shareholders: shares.map((share, index) => ({
        fullName: `Shareholder ${index + 1}`,
        nationality: 'JO',
        share,
      })),
    },
  };
}

export const createSetupCase = owner =>
  readBody(owner.post('/cases', buildSetupRequest()));

export const createCase = (owner, type, formData) =>
  readBody(owner.post('/cases', { type, formData }));

export const createVisaCase = (owner, person) =>
  createCase(owner, 'visa', { personId: person.id, visaType: 'investor' });

export function createRenewalCase(owner) {
  const { licenceNo, licenceExpiry } = owner.company;
  return createCase(owner, 'licence_renewal', { licenceNo, licenceExpiry });
}

/** Returns the first checklist item of a new renewal case, with a PDF uploaded. */
export async function createUploadedDocument(owner) {
  const { documents } = await createRenewalCase(owner);
  return (await readBody(uploadDocument(owner, documents[0], PDF_FILE)))
    .documents[0];
}

/** Returns an owner and the advisor of the owner's company. */
export async function createParties(server, companyFields) {
  const owner = await server.createOwner(companyFields);
  return { owner, advisor: await server.createAdvisor(owner) };
}
