import { addDays } from '../../server/domain/src/dates.js';
import { createRenewalCase } from '../../server/test/support/cases.js';
import { publishDay, selectDate } from '../support/appointments.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function pickFirstSlot(phone, backend, date) {
  const owner = await backend.createOwner();
  await createRenewalCase(owner);
  await phone.open(owner);
  await phone.pressText('Licence renewal');
  await phone.pressText('Book an appointment');
  await selectDate(phone, date);
  await phone.press(/^15:00/, 'radio');
  return owner;
}

test('a booking is confirmed by e-mail', async ({ phone, backend }) => {
  const owner = await pickFirstSlot(
    phone,
    backend,
    await publishDay(backend, 40),
  );

  await phone.press('Confirm appointment');

  expect(
    await backend.waitForEmailText(owner.user.email, /\d\d:\d\d UAE time/),
  ).toBe('15:00 UAE time');
});

test("the link in an appointment's location opens", async ({
  phone,
  backend,
}) => {
  const date = await publishDay(backend, 77, {
    location: 'Video call at https://call.example.com/sara.',
  });
  await pickFirstSlot(phone, backend, date);
  await phone.press('Confirm appointment');
  await phone.page.evaluate(() => {
    window.open = url => Object.assign(window, { openedUrl: url });
  });

  await phone.press('Open link');

  expect(await phone.page.evaluate(() => window.openedUrl)).toBe(
    'https://call.example.com/sara',
  );
});

test('a client reschedules an appointment', async ({ phone, backend }) => {
  const date = await publishDay(backend, 41);
  await pickFirstSlot(phone, backend, date);
  await phone.press('Confirm appointment');

  await phone.press('Reschedule');
  await selectDate(phone, date);
  await phone.press(/^15:30/, 'radio');
  await phone.press('Confirm appointment');

  await expect(phone.getText('Meeting with Sara Khalil')).toBeVisible();
  await expect(phone.getText(/15:30 UAE time$/)).toBeVisible();
});

test('a client cancels an appointment', async ({ phone, backend }) => {
  await pickFirstSlot(phone, backend, await publishDay(backend, 42));
  await phone.press('Confirm appointment');

  await phone.press('Cancel appointment');
  await phone.press('Yes, cancel');

  await expect(phone.getText('Book an appointment')).toBeVisible();
});

test('the second client for a slot gets a message and fresh slots', async ({
  createPhone,
  backend,
}) => {
  const date = await publishDay(backend, 43);
  const [firstPhone, secondPhone] = [await createPhone(), await createPhone()];
  await pickFirstSlot(firstPhone, backend, date);
  await pickFirstSlot(secondPhone, backend, date);
  await firstPhone.press('Confirm appointment');
  await expect(firstPhone.getText('Meeting with Sara Khalil')).toBeVisible();

  await secondPhone.press('Confirm appointment');

  await expect(secondPhone.getText(/^That time was just taken/)).toBeVisible();
  await expect(secondPhone.getControl(/^15:00/, 'radio')).toBeHidden();
  await expect(secondPhone.getControl(/^15:30/, 'radio')).toBeVisible();
});

test('an advisor publishes slots for two days at once', async ({
  phone,
  backend,
}) => {
  const dates = [
    addDays(backend.currentDate, 50),
    addDays(backend.currentDate, 51),
  ];
  await phone.open(await backend.getSeededAdvisor());
  await phone.openTab('Calendar');
  await selectDate(phone, dates[0]);
  await phone.press('Add slots');
  await selectDate(phone, dates[1]);

  await phone.press('Publish 12 slots');

  await expect(phone.getText('11:30–12:00')).toBeVisible();
});

test('an advisor withdraws a slot', async ({ phone, backend }) => {
  const date = await publishDay(backend, 52);
  await phone.open(await backend.getSeededAdvisor());
  await phone.openTab('Calendar');
  await selectDate(phone, date);

  await phone.press('Withdraw: 15:00–15:30');
  await phone.press('Withdraw');

  await expect(phone.getText('15:00–15:30')).toBeHidden();
  await expect(phone.getText('15:30–16:00')).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a slot also shows the device time', async ({ phone, backend }) => {
    await pickFirstSlot(phone, backend, await publishDay(backend, 44));

    // 03:00 in winter and 04:00 under daylight saving time.
    await expect(
      phone.getText(/15:00 UAE time · 0[34]:00 your time$/),
    ).toBeVisible();
  });
});
