import { isCaseOpen } from '@marsa/domain/cases';
import { countDaysBetween, getUaeDate } from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useOpenClientScreen } from '../../../hooks/useAdvisor';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { getCurrentDate } from '../../../utils/currentDate';
import { joinDetails } from '../../../utils/text';
import { SERVICE_ICONS } from '../../client/services/serviceIcons';
import { useCaseText } from '../../common/cases/useCaseText';
import StageBadge from '../../common/cases/StageBadge';

const OVERDUE_AGE_DAYS = 7;

function getHint(t, formatShortDate, serviceCase) {
  const {
    stage,
    dueDate,
    missingDocumentCount,
    unreviewedDocumentCount,
    unreadMessageCount,
  } = serviceCase;
  if (unreadMessageCount > 0) {
    return t('advisor.newMessages', { count: unreadMessageCount });
  }
  if (!isCaseOpen(serviceCase)) {
    return t('cases.number', { number: serviceCase.number });
  }
  if (unreviewedDocumentCount > 0) {
    return t('advisor.documentsToCheck', { count: unreviewedDocumentCount });
  }
  if (stage === 'awaiting_documents' && missingDocumentCount > 0) {
    return t('advisor.documentsMissing', { count: missingDocumentCount });
  }
  if (stage === 'approved') {
    return t('advisor.enterResult');
  }
  return dueDate
    ? t('cases.due', { date: formatShortDate(dueDate) })
    : t('cases.number', { number: serviceCase.number });
}

function CaseAge({ serviceCase }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  if (!isCaseOpen(serviceCase)) {
    return (
      <AppText variant="caption" secondary>
        {formatTimestampDate(serviceCase.updatedAt)}
      </AppText>
    );
  }
  const ageDays = countDaysBetween(
    getUaeDate(serviceCase.createdAt),
    getCurrentDate(),
  );
  return (
    <AppText
      weight="bold"
      color={ageDays >= OVERDUE_AGE_DAYS ? colors.danger : colors.text}
    >
      {ageDays > 0
        ? t('common.dayCount', { count: ageDays })
        : t('advisor.today')}
    </AppText>
  );
}

export default function QueueCard({ serviceCase }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const openClientScreen = useOpenClientScreen();
  const { title, subject } = useCaseText(serviceCase);
  const { id, companyId, companyName, type, stage } = serviceCase;
  return (
    <Card
      isList
      onPress={() => openClientScreen(companyId, 'CaseDetail', { caseId: id })}
    >
      <ListRow
        {...SERVICE_ICONS[type]}
        title={title}
        subtitle={joinDetails(t, [...new Set([companyName, subject])])}
        trailing={<CaseAge serviceCase={serviceCase} />}
      />
      <View style={[layout.spreadRow, styles.footer]}>
        <StageBadge stage={stage} />
        <AppText variant="caption" secondary>
          {getHint(t, formatShortDate, serviceCase)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md, rowGap: spacing.xs },
});
