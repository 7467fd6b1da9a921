import {
  isZeroAmount,
  negateAmount,
  getMaxAmount,
  roundAmount,
  scaleAmount,
  subtractAmounts,
} from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import Badge from '../../../../components/Badge';

const MAX_PERCENT = 999;

/** The change from `previousAmount` in percent. There is none when that is zero or unknown. */
export default function ChangeBadge({ amount, previousAmount, isInProgress }) {
  const { t } = useTranslation();
  if (!previousAmount || isZeroAmount(previousAmount)) {
    return null;
  }
  const base = getMaxAmount(previousAmount, negateAmount(previousAmount));
  const percent = Number(
    roundAmount(
      scaleAmount(subtractAmounts(amount, previousAmount), 100, base),
      0,
    ),
  );
  if (percent === 0 || Math.abs(percent) > MAX_PERCENT) {
    return null;
  }
  const [textKey, tone] =
    percent > 0
      ? ['reports.increase', 'success']
      : ['reports.decrease', 'danger'];
  const change = t(textKey, { percent: Math.abs(percent) });
  // Part of a period against a whole one is neither good nor bad news yet.
  return isInProgress ? (
    <Badge label={t('reports.changeSoFar', { change })} />
  ) : (
    <Badge tone={tone} label={change} />
  );
}
