import { addDays } from '@marsa/domain/dates';
import { createActor, readBody, scopeToCompany } from '../actors.js';
import {
  advanceCase,
  changeStage,
  completeCase,
  reviewDocument,
  uploadDocument,
} from '../caseActions.js';
import { createPdfFile, PNG_FILE } from '../sampleFiles.js';

const SCANNED_FILE = createPdfFile(240 * 1024);

const SETUP_FORM = {
  jurisdiction: 'dmcc',
  legalForm: 'fzco',
  tradeNames: ['Sandline Labs', 'Sandline Works', 'Dune Signal'],
  activities: ['software_development'],
  shareholders: [
    { fullName: 'Layla Mansour', nationality: 'JO', share: '60' },
    { fullName: 'Arjun Mehta', nationality: 'IN', share: '40' },
  ],
};

const submitCase = (owner, type, formData) =>
  readBody(owner.post('/cases', { type, formData }));

async function submitVisaCase(owner, person, formData) {
  const { id: personId } = await readBody(owner.post('/people', person));
  return submitCase(owner, 'visa', { personId, ...formData });
}

/** Uploads a file for each of `documents`, and has `advisor`, when given, accept it. */
async function uploadDocuments(documents, { owner, advisor }) {
  for (const document of documents) {
    await readBody(
      uploadDocument(
        owner,
        document,
        SCANNED_FILE,
        `${document.kind.replaceAll('_', '-')}.pdf`,
      ),
    );
    if (advisor) {
      await readBody(reviewDocument(advisor, document, 'accepted'));
    }
  }
}

async function createClient(
  { dependencies, agent, advisor, currentDate },
  profile,
  companyFields,
) {
  const client = await createActor(dependencies, agent, profile);
  const company = await readBody(
    client.post('/companies', {
      jurisdictionType: 'mainland',
      jurisdiction: 'dubai',
      licenceExpiry: addDays(currentDate, 250),
      ...companyFields,
    }),
  );
  return {
    owner: scopeToCompany(client, company),
    advisor: scopeToCompany(advisor.root, company),
  };
}

async function seedCompletedRegistration(context, setAge) {
  setAge(40);
  const { owner, advisor } = await createClient(
    context,
    { email: 'yousef@example.com', name: 'Yousef Darwish' },
    { legalName: 'Dune Coffee LLC', licenceNo: '1184420' },
  );
  const serviceCase = await submitCase(owner, 'ct_registration', {
    incorporationDate: addDays(context.currentDate, -115),
    businessDescription: 'Coffee roasting and two cafés',
    signatoryName: 'Yousef Darwish',
  });
  await uploadDocuments(serviceCase.documents, { owner, advisor });
  setAge(31);
  await readBody(
    completeCase(
      advisor,
      serviceCase,
      { ctTrn: '100118442000003' },
      SCANNED_FILE,
    ),
  );
  setAge(12);
  const vatCase = await submitCase(owner, 'vat_registration', {
    pastTurnover: '392000',
    expectedTurnover: '96000',
    businessDescription: 'Coffee roasting and two cafés',
    hasImports: true,
    signatoryName: 'Yousef Darwish',
  });
  await uploadDocuments(vatCase.documents, { owner, advisor });
  setAge(9);
  await advanceCase(advisor, vatCase, 'with_authority');
}

async function seedSetupInReview({ owner, advisor }, setAge) {
  setAge(7);
  const serviceCase = await submitCase(owner, 'free_zone_setup', SETUP_FORM);
  await uploadDocuments(serviceCase.documents.slice(0, 3), { owner, advisor });
  setAge(5);
  await uploadDocuments(serviceCase.documents.slice(3), { owner });
  await advanceCase(advisor, serviceCase, 'in_review');
}

async function seedVisaAwaitingDocuments({ owner, advisor }, setAge) {
  setAge(6);
  const serviceCase = await submitVisaCase(
    owner,
    { fullName: 'Omar Haddad', passportNo: 'N4482913' },
    { visaType: 'employment', jobTitle: 'Product designer' },
  );
  const [, photo, ...otherDocuments] = serviceCase.documents;
  await readBody(uploadDocument(owner, photo, PNG_FILE, 'omar.png'));
  setAge(4);
  await advanceCase(advisor, serviceCase, 'in_review');
  await uploadDocuments(otherDocuments, { owner, advisor });
  await readBody(
    reviewDocument(advisor, photo, 'rejected', 'Needs a white background'),
  );
  await readBody(changeStage(advisor, serviceCase, 'awaiting_documents'));
}

async function seedApprovedVisa(context, setAge) {
  setAge(4);
  const parties = await createClient(
    context,
    { email: 'elena@example.com', name: 'Elena Petrova' },
    { legalName: 'Creek Logistics LLC', licenceNo: '902771' },
  );
  const serviceCase = await submitVisaCase(
    parties.owner,
    { fullName: 'Elena Petrova', passportNo: '754410392' },
    { visaType: 'investor' },
  );
  await uploadDocuments(serviceCase.documents, parties);
  setAge(1);
  await advanceCase(parties.advisor, serviceCase, 'approved');
  for (const step of ['entry_permit', 'medical_test', 'biometrics']) {
    await readBody(
      parties.advisor.post(`/cases/${serviceCase.id}/steps`, {
        step,
        isDone: true,
      }),
    );
  }
}

async function seedSubmittedRenewal(context, setAge) {
  setAge(2);
  const licence = {
    licenceNo: 'CN-2291047',
    licenceExpiry: addDays(context.currentDate, 24),
  };
  const { owner } = await createClient(
    context,
    { email: 'hind@example.com', name: 'Hind Al Suwaidi' },
    { legalName: 'Harbour Clinics', jurisdiction: 'abu_dhabi', ...licence },
  );
  await submitCase(owner, 'licence_renewal', licence);
}

/** Fills each of the advisor's queues, oldest case first. */
export async function seedCases(context) {
  const setAge = ageDays =>
    context.setDate(addDays(context.currentDate, -ageDays));
  await seedCompletedRegistration(context, setAge);
  await seedSetupInReview(context, setAge);
  for (const actor of [context.owner, context.advisor]) {
    await readBody(actor.root.post('/notifications/read', {}));
  }
  await seedVisaAwaitingDocuments(context, setAge);
  await seedApprovedVisa(context, setAge);
  await seedSubmittedRenewal(context, setAge);
}
