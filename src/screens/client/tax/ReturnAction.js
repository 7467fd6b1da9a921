import { addDays } from '@marsa/domain/dates';
import { isNegativeAmount, isZeroAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useFormat } from '../../../hooks/useFormat';
import { useSheet } from '../../../hooks/useSheet';
import { colors } from '../../../styles/colors';
import FilingSheet from './FilingSheet';
import PaymentSheet from './PaymentSheet';

/** The owner's next step for a period, or the reason why there is none yet. */
export default function ReturnAction({ summary }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const filingSheet = useSheet();
  const paymentSheet = useSheet();
  const { status, filingErrorCode, updatedFigures, outstandingAmount, caseId } =
    summary;

  function renderAction() {
    if (status === 'filed') {
      const label = t(
        isNegativeAmount(outstandingAmount)
          ? 'tax.recordRefund'
          : 'tax.recordPayment',
      );
      return (
        !isZeroAmount(outstandingAmount) && (
          <Button label={label} onPress={paymentSheet.open} />
        )
      );
    }
    if (updatedFigures) {
      return (
        <Button
          label={t('tax.reviewUpdatedFigures')}
          onPress={filingSheet.open}
        />
      );
    }
    if (status === 'filing_requested') {
      return (
        <Button
          label={t('tax.followFiling')}
          onPress={() => navigation.navigate('CaseDetail', { caseId })}
        />
      );
    }
    if (!filingErrorCode) {
      return (
        <Button label={t('tax.requestFiling')} onPress={filingSheet.open} />
      );
    }
    return (
      <AppText variant="caption" color={colors.primaryLight}>
        {filingErrorCode === 'tax_period_not_ended'
          ? t('tax.filingOpensOn', {
              date: formatShortDate(addDays(summary.end, 1)),
            })
          : t('errors.earlier_tax_period_open')}
      </AppText>
    );
  }

  return (
    <>
      {renderAction()}
      {filingSheet.isOpen && (
        <FilingSheet summary={summary} onClose={filingSheet.close} />
      )}
      {paymentSheet.isOpen && (
        <PaymentSheet summary={summary} onClose={paymentSheet.close} />
      )}
    </>
  );
}
