import { sendMessage } from '../../server/test/support/messages.js';
import { scopeToCompany } from '../../server/dev/actors.js';
import { readBody } from '../support/backend.mjs';
import { expect, test } from '../support/fixtures.mjs';

const QUESTION = 'Can I claim the VAT on a client dinner?';

/** Returns an owner and the advisor who was assigned to the owner's company. */
async function createParties(backend, companyFields) {
  const owner = await backend.createOwner(companyFields);
  const advisor = await backend.getUser(owner.company.advisorId);
  return { owner, advisor: scopeToCompany(advisor, owner.company) };
}

async function writeQuestion(phone, owner, question = QUESTION) {
  await phone.open(owner);
  await phone.openTab('Support');
  await phone.press('New question');
  await phone.fill('Write a message', question);
}

test('a question and its answer appear live on both phones, with read marks', async ({
  createPhone,
  backend,
}) => {
  const { owner, advisor } = await createParties(backend, {
    legalName: 'Live Chat FZCO',
  });
  const [ownerPhone, advisorPhone] = [await createPhone(), await createPhone()];
  await advisorPhone.open(advisor.root);
  await advisorPhone.openTab('Messages');
  // Unique, because the advisor's list also holds the threads of other tests.
  const question = 'Can I claim the VAT on a client lunch?';
  await writeQuestion(ownerPhone, owner, question);

  await ownerPhone.press('Send');
  await advisorPhone.pressText(question);
  await expect(ownerPhone.getText(/· Read$/)).toBeVisible();
  await advisorPhone.fill('Write a message', 'No, not on entertainment.');
  await advisorPhone.press('Send');

  await expect(ownerPhone.getText('No, not on entertainment.')).toBeVisible();
});

test('a message that arrived while offline appears after reconnecting', async ({
  phone,
  backend,
}) => {
  const { owner, advisor } = await createParties(backend);
  await phone.open(owner);
  await phone.openTab('Support');
  await expect(phone.getText('No conversations yet')).toBeVisible();
  await phone.page.context().setOffline(true);
  await expect(phone.getText("You're offline.")).toBeVisible();
  await sendMessage(advisor, { body: 'Your licence is due soon.' });

  await phone.page.context().setOffline(false);

  await expect(phone.getText('Your licence is due soon.')).toBeVisible();
  await expect(phone.getControl('1 unread message', 'img')).toBeVisible();
});

test('retrying after a lost response leaves one thread with one message', async ({
  phone,
  backend,
}) => {
  const { owner } = await createParties(backend);
  await writeQuestion(phone, owner);
  await phone.page.route(
    '**/messages',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.press('Send');
  await expect(phone.getText(/Your input is kept/)).toBeVisible();

  await phone.press('Send');

  await expect(phone.getText(/· Sent$/)).toBeVisible();
  const { threads } = await readBody(
    (await backend.getUser(owner.company.advisorId)).get('/unread-threads'),
  );
  expect(
    threads.filter(({ companyId }) => companyId === owner.company.id),
  ).toMatchObject([{ unreadCount: 1 }]);
});

test('an attachment is sent without text and opens in the preview', async ({
  phone,
  backend,
}) => {
  await writeQuestion(phone, await backend.createOwner());
  await phone.fill('Write a message', '');
  await phone.press('Attach a file');
  await phone.attachFile({
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n'),
  });
  await phone.press('Send');
  await expect(phone.getText(/· Sent$/)).toBeVisible();

  await phone.press(/^receipt\.pdf/);

  await expect(phone.getControl('Share')).toBeVisible();
});

test("a notification opens its subject in the owner's other company", async ({
  phone,
  backend,
}) => {
  const { owner, advisor } = await createParties(backend);
  const otherCompany = await readBody(
    owner.root.post('/companies', {
      legalName: 'Second Venture FZCO',
      jurisdictionType: 'freezone',
      jurisdiction: 'ifza',
      licenceNo: 'IFZA-1',
      licenceExpiry: '2099-01-01',
      vatRegistered: false,
    }),
  );
  await phone.open(scopeToCompany(owner.root, otherCompany));
  await sendMessage(advisor, { body: 'Please send the lease.' });

  await phone.press('Notifications, 1 unread');
  await phone.pressText('New message from your advisor');

  await expect(phone.getText('Please send the lease.')).toBeVisible();
  await phone.press('Go back');
  await expect(phone.getText('Sandline Labs FZCO')).toBeVisible();
  await expect(phone.getControl('Notifications')).toBeVisible();
});
