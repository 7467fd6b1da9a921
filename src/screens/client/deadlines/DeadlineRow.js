import { countDaysBetween } from '@marsa/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import CountdownRing from '../../../components/CountdownRing';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { getCurrentDate } from '../../../utils/currentDate';
import { usePeriodText } from '../tax/usePeriodText';
import { getDeadlineAction } from './deadlineActions';

const NO_BREAK_SPACE = '\u00A0';
const EXPIRY_KINDS = ['licence', 'visa', 'emirates_id'];

function getCountdownText(t, kind, daysLeft) {
  const prefix = `deadlines.${EXPIRY_KINDS.includes(kind) ? 'expiry' : 'due'}`;
  if (daysLeft < 0) {
    return t(`${prefix}.past`);
  }
  return daysLeft === 0
    ? t(`${prefix}.today`)
    : t(`${prefix}.future`, { count: daysLeft });
}

/** `onExplain` handles a tap on an e-invoicing deadline, which has no screen of its own. */
export default function DeadlineRow({ deadline, onExplain }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { formatRange } = usePeriodText();
  const navigation = useNavigation();
  const currentDate = getCurrentDate();
  const { kind, dueDate, caseId, personName, taxPeriod } = deadline;
  const { route, prompt } = getDeadlineAction(deadline, {
    currentDate,
    isOwner: useIsOwner(),
  });
  const daysLeft = countDaysBetween(currentDate, dueDate);
  const title = t(`deadlines.kinds.${kind}`, {
    personName,
    range: taxPeriod && formatRange(taxPeriod),
  });
  const openRoute = route && (() => navigation.navigate(...route));
  const rowProps = {
    leading: <CountdownRing daysLeft={daysLeft} />,
    title,
    subtitle: `${getCountdownText(t, kind, daysLeft)} · ${formatShortDate(dueDate).replace(/ /g, NO_BREAK_SPACE)}`,
    subtitleColor: daysLeft < 0 ? colors.danger : undefined,
  };
  if (prompt) {
    const button = (
      <Button
        isCompact
        variant={prompt === 'review' ? 'secondary' : 'primary'}
        label={t(`deadlines.prompts.${prompt}`)}
        accessibilityHint={title}
        onPress={openRoute}
      />
    );
    return <ListRow {...rowProps} trailing={button} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        caseId ? (
          <Badge tone="info" label={t('deadlines.inProgress')} />
        ) : undefined
      }
      onPress={kind.startsWith('e_invoicing') ? onExplain : openRoute}
    />
  );
}
