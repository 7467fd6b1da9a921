import { createI18n } from '../../src/i18n';
import { formatRtlText, isolateLatinText } from '../../src/utils/bidi';

test.each(['Falcon L.L.C.', '7 Seas', 'Creek (Dubai)'])('isolates %s', text => {
  expect(isolateLatinText(text)).toBe(`\u2066${text}\u2069`);
});

test.each(['Falcon Events', 'INV-0001', '1,250.50', 'شركة Falcon.'])(
  'leaves %s as is',
  text => {
    expect(isolateLatinText(text)).toBe(text);
  },
);

test('isolates a name inside an Arabic sentence', async () => {
  const i18n = await createI18n('ar');

  expect(i18n.t('people.actions', { name: 'Ali Jr.' })).toBe(
    'إجراءات \u2066Ali Jr.\u2069',
  );
});

test('inserts a name into an English sentence unchanged', async () => {
  const i18n = await createI18n('en');

  expect(i18n.t('closeAccount.confirmHint', { email: "<O'Neil> & Co." })).toBe(
    "Type <O'Neil> & Co. to confirm",
  );
});

test('keeps a Latin name apart from the date that follows it', () => {
  expect(formatRtlText('Falcon L.L.C. · 6 يناير')).toBe(
    '\u2066Falcon L.L.C.\u2069\u200F · 6 يناير',
  );
});
