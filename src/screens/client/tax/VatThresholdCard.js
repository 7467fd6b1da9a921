import { getMaxAmount, getMinAmount, scaleAmount } from '@marsa/domain/money';
import { VAT_RULES } from '@marsa/domain/taxRates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import LargeAmount from '../../../components/LargeAmount';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useVatThreshold } from '../../../hooks/useTax';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, spacing } from '../../../styles/spacing';
import { useRegistration } from './useRegistration';

const NOTICE_TONES = {
  none: 'neutral',
  voluntary: 'info',
  mandatory: 'danger',
};

function ThresholdBar({ label, threshold, turnover }) {
  const { formatAmount } = useFormat();
  const percentage = scaleAmount(
    getMinAmount(getMaxAmount(turnover, 0), threshold),
    100,
    threshold,
  );
  return (
    <View style={styles.threshold}>
      <View style={layout.spreadRow}>
        <AppText variant="caption" secondary>
          {label}
        </AppText>
        <AppText variant="caption" weight="bold">
          {formatAmount(threshold)}
        </AppText>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

export default function VatThresholdCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVatThreshold();
  const { openCase, openRegistration } = useRegistration('vat');
  return (
    <QueryView
      isCompact
      query={query}
      skeleton={<Skeleton blockHeight={220} rowCount={0} />}
    >
      {({ turnover, requirement }) => (
        <Card>
          <Touchable
            role="button"
            style={styles.turnover}
            onPress={() => navigation.push('TurnoverEntries')}
          >
            <View style={layout.fill}>
              <AppText variant="caption" secondary>
                {t('tax.threshold.turnover')}
              </AppText>
              <LargeAmount amount={turnover} />
            </View>
            <Icon name="chevron-right" size={20} color={colors.textSecondary} />
          </Touchable>
          <ThresholdBar
            label={t('tax.threshold.voluntaryAbove')}
            threshold={VAT_RULES.voluntaryThreshold}
            turnover={turnover}
          />
          <ThresholdBar
            label={t('tax.threshold.mandatoryAbove')}
            threshold={VAT_RULES.mandatoryThreshold}
            turnover={turnover}
          />
          <Notice
            tone={NOTICE_TONES[requirement]}
            message={t(`tax.threshold.${requirement}`)}
          />
          {requirement !== 'none' && openRegistration && (
            <Button
              variant={requirement === 'mandatory' ? 'primary' : 'secondary'}
              label={t(
                openCase ? 'tax.followRegistration' : 'tax.registerForVat',
              )}
              onPress={openRegistration}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  turnover: { flexDirection: 'row', alignItems: 'center' },
  threshold: { gap: spacing.xs },
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  progress: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
