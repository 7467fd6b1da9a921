import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { drawLogo, seedLogo } from '../../server/dev/seed/logo.js';
import {
  buildLine,
  createCreditNote,
  createCustomer,
  createDraft,
  createSentInvoice,
} from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { test } from '../support/screenshotFixtures.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots/pdf/', import.meta.url),
);
const IBAN = 'AE070331234567890123456';

/** Writes one PNG per page. */
async function capturePdf(owner, path, name) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync('pdftoppm', ['-png', '-r', '90', '-', OUTPUT_DIRECTORY + name], {
    input: await readBody(owner.get(`${path}/pdf`).responseType('blob')),
  });
}

test('PDFs', async ({ backend }, { project }) => {
  test.skip(
    !project.name.endsWith('en-390'),
    'PDFs are the same in every project',
  );
  const dates = { issueDate: backend.currentDate, dueDate: '2099-02-10' };
  const captureInvoice = async (owner, name, fields) => {
    const invoice = await createSentInvoice(owner, { ...dates, ...fields });
    await capturePdf(owner, `/invoices/${invoice.id}`, name);
    return invoice;
  };
  const owner = await backend.createOwner({ iban: IBAN });
  await seedLogo({ owner });

  const invoice = await captureInvoice(owner, 'one-line', {
    unitPrice: '12000.00',
    reference: 'PO-148',
    note: 'Thank you for your business.',
  });
  await createCreditNote(owner, invoice, { lineNet: '1000.00' });
  const creditNote = await createCreditNote(owner, invoice, {
    lineNet: '500.00',
  });
  await capturePdf(
    owner,
    `/invoices/${invoice.id}/credit-notes/${creditNote.id}`,
    'credit-note',
  );

  await captureInvoice(owner, 'sixty-lines', {
    lines: Array.from({ length: 60 }, (_value, index) =>
      buildLine({
        description: `Design sprint ${index + 1}${index % 7 ? '' : ', with research, prototypes and two rounds of review with the whole team'}`,
        qty: '1.5',
        unitPrice: index === 2 ? '123456789.00' : '333.33',
        vatRate: ['5', '5', '5', '0', 'exempt'][index % 5],
      }),
    ),
  });

  const arabicOwner = await backend.createOwner({
    legalName: 'مؤسسة النخيل للتصميم ذ.م.م',
    address: 'مكتب 214، برج الخليج، شارع الشيخ زايد، دبي',
    iban: IBAN,
  });
  const customer = await createCustomer(arabicOwner, {
    name: 'شركة المثال للاستشارات',
    address: 'ص.ب 4410، شارع الكورنيش\nأبوظبي',
    trn: '100264908000003',
  });
  await captureInvoice(arabicOwner, 'arabic', {
    customerId: customer.id,
    supplyDate: `${backend.currentDate.slice(0, 7)}-01`,
    note: 'شكراً لتعاملكم معنا. يُرجى السداد خلال 30 يوماً من تاريخ الإصدار.',
    lines: [
      'استشارات شهر مارس 2027 (PO-148)',
      'تصميم الهوية البصرية للشركة، ويشمل الشعار والألوان والخطوط ودليل الاستخدام لمدة 12 شهراً (المرحلة الأولى)',
      'لا يشمل الطباعة',
      'Консультации, Şişli ve Łódź',
      '<b>Smith & Sons</b> =1+1',
      'https://example.com/a/very/long/address/that/has/no/space/in/it/at/all/and/goes/on',
    ].map(description => buildLine({ description })),
  });

  const chineseCustomer = await createCustomer(owner, {
    name: '上海东方国际贸易（集团）有限公司',
    address:
      '中国上海市浦东新区陆家嘴环路1000号恒生银行大厦28层2801室，邮编200120',
  });
  await captureInvoice(owner, 'chinese', { customerId: chineseCustomer.id });

  const unregisteredOwner = await backend.createOwner({ vatRegistered: false });
  await captureInvoice(unregisteredOwner, 'plain-invoice', { vatRate: 'none' });
  const draft = await createDraft(owner, dates);
  await capturePdf(owner, `/invoices/${draft.id}`, 'draft');
});

test('logo in company settings', async ({ phone, backend, capture, t }) => {
  const attachLogo = async buffer => {
    await phone.press(t('logo.add'));
    await phone.attachFile({ name: 'logo.png', mimeType: 'image/png', buffer });
  };
  await phone.open(await backend.createOwner({ iban: IBAN }));
  await phone.press(/Sandline Labs/);
  await phone.pressText(t('company.settings'));
  await phone
    .getText(t('logo.title'))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture('settings-logo-empty');

  await attachLogo(drawLogo().subarray(0, 200));
  await phone.getText(t('errors.logo_unreadable')).waitFor();
  await capture('settings-logo-invalid');

  await attachLogo(drawLogo());
  await phone.getControl(t('logo.change')).waitFor();
  await phone.getText(t('reminders.hint')).scrollIntoViewIfNeeded();
  await capture('settings-logo');

  await phone.press(t('logo.remove'));
  await capture('settings-logo-removal');
});
