async function fillShareholder(phone, fullName, share) {
  await phone.fill('Full name, as in the passport', fullName);
  await phone.select('Nationality', 'Jordan', { isSearchable: true });
  await phone.fill('Share', share);
}

export async function fillSetupForm(phone, shares, tradeName) {
  await phone.press('Start request');
  await phone.select('Free zone', 'DMCC');
  await phone.select('Legal form', 'FZCO');
  await fillCompanySteps(phone, shares, tradeName);
}

export async function fillCompanySteps(
  phone,
  [firstShare, secondShare],
  tradeName = 'Dune Signal',
) {
  await phone.press('Continue');
  await phone.fill('First choice', tradeName);
  await phone.fill('Second choice', 'Dune Works');
  await phone.fill('Third choice', 'Dune Systems');
  await phone.press('Continue');
  await phone.select('Add an activity', 'Software development', {
    isSearchable: true,
  });
  await phone.press('Continue');
  await fillShareholder(phone, 'Layla Mansour', firstShare);
  await phone.press('Add a shareholder');
  await fillShareholder(phone, 'Arjun Mehta', secondShare);
  await phone.press('Continue');
}
