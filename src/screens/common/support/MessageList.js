import { addDays, getUaeDate } from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ErrorNotice from '../../../components/ErrorNotice';
import Skeleton from '../../../components/Skeleton';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { getCurrentDate } from '../../../utils/currentDate';
import MessageBubble from './MessageBubble';

function DayLabel({ date }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const relativeLabels = {
    [getCurrentDate()]: t('support.today'),
    [addDays(getCurrentDate(), -1)]: t('support.yesterday'),
  };
  return (
    <AppText
      variant="small"
      secondary
      style={[layout.centeredText, styles.dayLabel]}
    >
      {relativeLabels[date] ?? formatShortDate(date)}
    </AppText>
  );
}

/** The newest message is at the bottom, and scrolling up loads older pages. */
export default function MessageList({ messages }) {
  const { t } = useTranslation();
  const { items, hasNextPage, isFetchNextPageError, fetchNextPage } = messages;

  function renderMessage({ item: message, index }) {
    const date = getUaeDate(message.sentAt);
    const olderMessage = items[index + 1];
    return (
      <View>
        {(!olderMessage || getUaeDate(olderMessage.sentAt) !== date) && (
          <DayLabel date={date} />
        )}
        <MessageBubble message={message} />
      </View>
    );
  }

  const olderPageState = isFetchNextPageError ? (
    <ErrorNotice
      error={messages.error}
      action={{ label: t('common.tryAgain'), onPress: fetchNextPage }}
    />
  ) : (
    <Skeleton rowCount={1} />
  );
  return (
    <FlatList
      inverted
      data={items}
      keyExtractor={message => message.id}
      renderItem={renderMessage}
      ListFooterComponent={hasNextPage ? olderPageState : null}
      onEndReached={() =>
        hasNextPage &&
        !messages.isFetchingNextPage &&
        !isFetchNextPageError &&
        fetchNextPage()
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  dayLabel: { marginVertical: spacing.sm },
});
