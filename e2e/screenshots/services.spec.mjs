import { buildSetupRequest } from '../../server/test/support/cases.js';
import { readBody } from '../support/backend.mjs';
import { test } from '../support/screenshotFixtures.mjs';

test('setup form', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.createUser());
  await phone.press(t('company.start'));
  await capture('start-company');
  await phone.pressText(t('services.types.free_zone_setup.title'));
  await capture('service-intro');
  await phone.press(t('stepForm.start'));
  await phone.openPicker(t('company.types.freezone'));
  await capture('setup-zones');
  await phone.pressText(t('freeZones.dmcc'));
  await phone.select(t('setup.legalForm'), t('setup.legalForms.fzco.title'));
  await phone.press(t('common.continue'));
  for (const [index, name] of [
    'Sandline Labs',
    'Sandline Works',
    'Dune Global',
  ].entries()) {
    await phone.fill(t(`setup.tradeNames.choice${index + 1}`), name);
  }
  await capture('setup-names');
  await phone.press(t('common.continue'));
  await phone.select(
    t('setup.activities.add'),
    t('activities.software_development'),
    { isSearchable: true },
  );
  await phone.press(t('common.continue'));
  await phone.fill(t('setup.shareholders.fullName'), 'Layla Mansour');
  await phone.fill(t('setup.shareholders.share'), '60');
  await phone.press(t('setup.shareholders.add'));
  await phone.press(t('common.continue'));
  await capture('setup-shareholders-invalid');
});

async function openServices(phone, t, owner) {
  await phone.open(owner);
  await phone.openTab(t('services.title'));
}

test('services tabs', async ({ phone, backend, t, capture }) => {
  await openServices(phone, t, await backend.getSeededOwner());
  await capture('services');
  for (const tab of ['cases', 'documents', 'visas']) {
    await phone.openTab(t(`services.tabs.${tab}`));
    await capture(`services-${tab}`);
  }
  await phone.pressText('Maria Santos');
  await capture('person-actions');
  await phone.pressText(t('people.edit'));
  await phone.getControl(t('common.save')).waitFor();
  await capture('person-edit');
  await phone.press(t('common.close'));
  await phone.pressText('Maria Santos');
  await phone.pressText(t('people.remove'));
  await phone.getControl(t('common.remove')).waitFor();
  await capture('person-remove');
});

test('empty services tabs', async ({ phone, backend, t, capture }) => {
  await openServices(phone, t, await backend.createOwner());
  for (const tab of ['documents', 'visas']) {
    await phone.openTab(t(`services.tabs.${tab}`));
    await capture(`services-${tab}-empty`);
  }
  await phone.press(t('people.add'));
  await phone.press(t('common.save'));
  await capture('person-invalid');
});

test('services in formation', async ({ phone, backend, t, capture }) => {
  const founder = await backend.createUser();
  const { companyId } = await readBody(
    founder.post('/formations', buildSetupRequest()),
  );
  await openServices(phone, t, { ...founder, company: { id: companyId } });
  await capture('services-in-formation');
});

test('visa form', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.press(t('people.newVisa'));
  await phone.press(t('stepForm.start'));
  await phone.select(t('personStep.label'), 'Maria Santos');
  await capture('visa-person');
  await phone.press(t('common.continue'));
  await phone.select(t('visaForm.visaType'), t('visaTypes.dependant.title'));
  await phone.press(t('common.continue'));
  await capture('visa-details-invalid');
  await phone.press(t('visaForm.relationships.spouse'), 'radio');
  await phone.press(t('common.continue'));
  await capture('visa-review');
  await phone.press(t('common.back'));
  await phone.press(t('people.newVisa'));
  await capture('visa-resume');
});

for (const type of [
  'mainland_setup',
  'licence_renewal',
  'vat_registration',
  'ct_registration',
]) {
  test(`${type} form`, async ({ phone, backend, t, capture }) => {
    await openServices(
      phone,
      t,
      await backend.createOwner({ vatRegistered: false }),
    );
    await phone.pressText(t(`services.types.${type}.title`));
    await phone.press(t('stepForm.start'));
    await capture(`form-${type.replace('_', '-')}`);
  });
}
