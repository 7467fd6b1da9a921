import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';

const MAX_COUNT = 99;

const ICONS = {
  unmarked_sales: 'tag-outline',
  unregistered_sales: 'receipt-text-outline',
  unrecovered_vat: 'cash-refund',
  missing_receipts: 'paperclip',
  late_entries: 'clock-alert-outline',
  not_registered: 'file-certificate-outline',
  drafts: 'file-edit-outline',
  incomplete_books: 'calendar-alert-outline',
};

/** Returns the screen on which a warning is fixed, or null when this user cannot open it. */
function getRoute({ code, invoiceId }, taxPeriodId, isOwner) {
  switch (code) {
    case 'drafts':
      return [isOwner ? 'InvoiceEditor' : 'InvoiceDetail', { invoiceId }];
    case 'not_registered':
      return isOwner ? ['ServiceRequest', { type: 'ct_registration' }] : null;
    case 'incomplete_books':
      return isOwner ? ['TransactionEditor', {}] : null;
    default:
      return ['TaxEntries', { taxPeriodId, group: code }];
  }
}

export default function WarningsSection({ summary: { id, warnings } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Section title={t('tax.checkFirst', { count: warnings.length })}>
      <Card isList>
        {warnings.map(warning => {
          const { code, amount, count } = warning;
          const route = getRoute(warning, id, isOwner);
          const values = {
            amount: amount && formatMoney(amount),
            total: count > MAX_COUNT ? `${MAX_COUNT}+` : count,
          };
          return (
            <ListRow
              key={code}
              icon={ICONS[code]}
              title={t(`tax.groups.${code}.title`)}
              subtitle={t(`tax.groups.${code}.warning`, values)}
              onPress={route ? () => navigation.push(...route) : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
