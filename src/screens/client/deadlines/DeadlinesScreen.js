import { countDaysBetween } from '@marsa/domain/dates';
import { RENEWAL_WINDOW_DAYS } from '@marsa/domain/deadlines';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import { useDeadlines } from '../../../hooks/useDeadlines';
import { getCurrentDate } from '../../../utils/currentDate';
import DeadlineCard from './DeadlineCard';

function getSectionName({ dueDate }) {
  const daysLeft = countDaysBetween(getCurrentDate(), dueDate);
  if (daysLeft < 0) {
    return 'overdue';
  }
  return daysLeft <= RENEWAL_WINDOW_DAYS ? 'soon' : 'later';
}

function DeadlineSections({ deadlines }) {
  const { t } = useTranslation();
  if (deadlines.length === 0) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={t('deadlines.emptyTitle')}
        message={t('deadlines.emptyMessage')}
      />
    );
  }
  return (
    <>
      {[...new Set(deadlines.map(getSectionName))].map(name => (
        <Section key={name} title={t(`deadlines.sections.${name}`)}>
          <DeadlineCard
            deadlines={deadlines.filter(
              deadline => getSectionName(deadline) === name,
            )}
          />
        </Section>
      ))}
      <AppText variant="caption" secondary>
        {t('deadlines.reminderNote')}
      </AppText>
    </>
  );
}

export default function DeadlinesScreen() {
  const { t } = useTranslation();
  const query = useDeadlines();
  return (
    <Screen title={t('deadlines.title')}>
      <ScrollContent>
        <QueryView query={query}>
          {({ items }) => <DeadlineSections deadlines={items} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
