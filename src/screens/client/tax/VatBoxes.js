import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Section from '../../../components/Section';
import Touchable from '../../../components/Touchable';
import WrappingRow from '../../../components/WrappingRow';
import { useFormat } from '../../../hooks/useFormat';
import { colors, tones } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, spacing } from '../../../styles/spacing';
import { getBoxGroups, getBoxTitle } from './vatBoxGroups';

const BOXES_WITHOUT_NET = ['12', '13', '14'];
const CHEVRON_SIZE = 20;

function BoxRow({ taxPeriodId, boxNumber, box }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const hasEntries = getBoxGroups(boxNumber) !== undefined;
  const Container = hasEntries ? Touchable : View;
  const weight = hasEntries ? 'regular' : 'black';
  const netText =
    !BOXES_WITHOUT_NET.includes(boxNumber) &&
    t('tax.netAmount', { amount: formatAmount(box.net) });
  const title = getBoxTitle(t, boxNumber);
  return (
    <Container
      accessible
      role={hasEntries ? 'button' : 'group'}
      aria-label={[
        t('tax.box', { number: boxNumber }),
        title,
        netText,
        `${t('common.vat')} ${formatAmount(box.vat)}`,
      ]
        .filter(Boolean)
        .join(', ')}
      {...(hasEntries && {
        onPress: () =>
          navigation.push('TaxEntries', { taxPeriodId, boxNumber }),
      })}
      style={styles.row}
    >
      <View style={styles.number}>
        <AppText
          variant="small"
          weight="bold"
          color={tones.neutral.color}
          maxFontSizeMultiplier={1.2}
        >
          {boxNumber}
        </AppText>
      </View>
      <WrappingRow
        style={layout.fill}
        trailing={
          <AppText weight={hasEntries ? 'bold' : 'black'}>
            {formatAmount(box.vat)}
          </AppText>
        }
      >
        <AppText weight={weight}>{title}</AppText>
        {netText && (
          <AppText variant="caption" secondary>
            {netText}
          </AppText>
        )}
      </WrappingRow>
      <View style={styles.chevron}>
        {hasEntries && (
          <Icon
            name="chevron-right"
            size={CHEVRON_SIZE}
            color={colors.textSecondary}
          />
        )}
      </View>
    </Container>
  );
}

/** The VAT 201 return. The other emirates' boxes are always nil, and are left out. */
export default function VatBoxes({
  taxPeriodId,
  figures: { boxes, salesBox },
}) {
  const { t } = useTranslation();
  const boxNumbersBySection = {
    outputs: [salesBox, '3', '4', '5', '8'],
    inputs: ['9', '10', '11'],
    result: BOXES_WITHOUT_NET,
  };
  return (
    <>
      {Object.entries(boxNumbersBySection).map(([name, boxNumbers]) => (
        <Section
          key={name}
          title={t(`tax.boxSections.${name}`)}
          note={t('tax.vatInAed')}
        >
          <Card isList>
            {boxNumbers.map(boxNumber => (
              <BoxRow
                key={boxNumber}
                taxPeriodId={taxPeriodId}
                boxNumber={boxNumber}
                box={boxes[boxNumber]}
              />
            ))}
          </Card>
        </Section>
      ))}
      <AppText variant="caption" secondary>
        {t('tax.authorityBoxesNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: tones.neutral.backgroundColor,
  },
  chevron: { width: CHEVRON_SIZE, marginHorizontal: -spacing.xs },
});
