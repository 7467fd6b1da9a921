import { expect } from '@playwright/test';
import { scopeToCompany } from '../../server/dev/actors.js';
import { createPdfFile } from '../../server/test/support/files.js';

export const buildPdf = (name, sizeBytes = 2048) => ({
  name,
  mimeType: 'application/pdf',
  buffer: createPdfFile(sizeBytes),
});

/** Returns a new owner and the seeded advisor, both scoped to the owner's company. */
export async function createParties(backend, companyFields) {
  const owner = await backend.createOwner(companyFields);
  return {
    owner,
    advisor: scopeToCompany(await backend.getSeededAdvisor(), owner.company),
  };
}

/** Opens the advisor's app on the only case whose company or subject is called `name`. */
export async function openCaseAsAdvisor(phone, backend, name) {
  await phone.open(await backend.getSeededAdvisor());
  await phone.press('Search');
  await phone.fill('Company, person or case number', name);
  await phone.press(new RegExp(name));
}

/** Presses each stage action of the advisor in turn, and confirms it. */
export async function moveCase(phone, ...actionLabels) {
  for (const label of actionLabels) {
    await phone.press(label);
    await phone.press('Confirm');
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  }
}
