import { isZeroAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import { useDeleteTaxPayment } from '../../../hooks/useTax';
import { colors } from '../../../styles/colors';

/** How a period was filed, and its payments and refunds. */
export default function FilingRecord({ summary }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const deletePayment = useDeleteTaxPayment();
  const deleteSheet = useSheet();
  const {
    id: taxPeriodId,
    status,
    caseId,
    filingReference,
    disclosedVat,
    payments,
  } = summary;
  if (status === 'open') {
    return null;
  }
  return (
    <>
      <Card isList>
        {caseId ? (
          <ListRow
            icon="file-check-outline"
            tone={status === 'filed' ? 'success' : 'info'}
            title={t(
              status === 'filed' ? 'tax.filingReceipt' : 'tax.filingCase',
            )}
            subtitle={
              filingReference &&
              t('tax.reference', { reference: filingReference })
            }
            onPress={() => navigation.navigate('CaseDetail', { caseId })}
          />
        ) : (
          <ListRow
            icon="file-check-outline"
            tone="success"
            title={t('tax.filedElsewhere')}
            subtitle={t('tax.filedElsewhereHint')}
          />
        )}
        {!isZeroAmount(disclosedVat) && (
          <ListRow
            icon="file-alert-outline"
            title={t('tax.groups.disclosed.title')}
            subtitle={formatMoney(disclosedVat)}
            onPress={() =>
              navigation.push('TaxEntries', { taxPeriodId, group: 'disclosed' })
            }
          />
        )}
        {payments.map(({ id, date, direction, amount }) => (
          <ListRow
            key={id}
            icon="bank-outline"
            tone="neutral"
            title={t(direction === 'income' ? 'tax.refunded' : 'tax.paid', {
              amount: formatMoney(amount),
            })}
            subtitle={formatDate(date)}
            trailing={
              isOwner && (
                <IconButton
                  icon="trash-can-outline"
                  color={colors.textSecondary}
                  label={t('common.delete')}
                  onPress={() => deleteSheet.open(id)}
                />
              )
            }
          />
        ))}
      </Card>
      <ConfirmSheet
        isDestructive
        isOpen={deleteSheet.isOpen}
        icon="trash-can-outline"
        title={t('tax.deletePaymentTitle')}
        message={t('tax.deletePaymentMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          deletePayment.mutateAsync({
            taxPeriodId,
            taxPaymentId: deleteSheet.value,
          })
        }
        onClose={deleteSheet.close}
      />
    </>
  );
}
