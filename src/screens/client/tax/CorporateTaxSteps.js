import { negateAmount, subtractAmounts } from '@marsa/domain/money';
import {
  CORPORATE_TAX_RULES,
  SMALL_BUSINESS_RELIEF,
} from '@marsa/domain/taxRates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import ValueRow from '../../../components/ValueRow';
import { useFormat } from '../../../hooks/useFormat';

function listSections(estimate) {
  const createRow = (step, options) => ({
    step,
    amount: estimate[step],
    ...options,
  });
  const createDeduction = (step, options) =>
    createRow(step, { amount: negateAmount(estimate[step]), ...options });
  return {
    profit: [
      createRow('revenue', { group: 'revenue' }),
      createDeduction('costs', { group: 'costs' }),
      createRow('profit', { isTotal: true }),
    ],
    addBacks: [
      createRow('entertainmentAddBack', { group: 'entertainment' }),
      createRow('finesAddBack', { group: 'fines_and_donations' }),
      createRow('adjustedProfit', { isTotal: true }),
    ],
    deductions: [
      createDeduction(
        estimate.reliefStatus === 'available' ? 'reliefAmount' : 'lossOffset',
      ),
      createRow('taxableIncome', { isTotal: true }),
    ],
    tax: [
      createRow('incomeInBand', {
        amount: subtractAmounts(
          estimate.taxableIncome,
          estimate.incomeAboveBand,
        ),
      }),
      createRow('incomeAboveBand'),
      createRow('tax', { isTotal: true }),
      createRow('lossesCarriedForward'),
    ],
  };
}

export default function CorporateTaxSteps({
  taxPeriodId,
  figures: { corporateTax },
}) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const navigation = useNavigation();
  const { reliefStatus } = corporateTax;
  const formatDirhams = amount => formatAmount(amount).replace(/\.00$/, '');
  const reliefMessage = t(`tax.relief.${reliefStatus}`, {
    limit: formatDirhams(SMALL_BUSINESS_RELIEF.maxRevenue),
    date: formatDate(SMALL_BUSINESS_RELIEF.lastPeriodEnd),
  });
  return (
    <>
      {Object.entries(listSections(corporateTax)).map(([name, rows]) => (
        <Section key={name} title={t(`tax.stepSections.${name}`)}>
          {name === 'deductions' && (
            <Notice
              tone={reliefStatus === 'available' ? 'success' : 'neutral'}
              message={reliefMessage}
            />
          )}
          <Card isList>
            {rows.map(({ step, amount, group, isTotal }) => (
              <ValueRow
                key={step}
                label={t(`tax.steps.${step}`, CORPORATE_TAX_RULES)}
                value={formatDirhams(amount)}
                isTotal={isTotal}
                onPress={
                  group &&
                  (() => navigation.push('TaxEntries', { taxPeriodId, group }))
                }
              />
            ))}
          </Card>
        </Section>
      ))}
      <AppText variant="caption" secondary>
        {t('tax.estimateNote')}
      </AppText>
    </>
  );
}
