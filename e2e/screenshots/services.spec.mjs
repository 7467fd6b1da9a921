import { test } from '../support/screenshotFixtures.mjs';

test('setup form', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.createUser());
  await phone.press(t('company.start'));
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

test('case detail', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.pressText(t('services.types.free_zone_setup.title'));
  await capture('case-detail');
});
