import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useRefresh } from '../hooks/useRefresh';
import { layout } from '../styles/layout';
import ErrorNotice from './ErrorNotice';
import QueryView from './QueryView';
import Skeleton from './Skeleton';

const FLOATING_BUTTON_CLEARANCE = 88;

/** A virtualised list of a paged query, with its loading, empty and error states and pull to refresh. */
export default function PagedList({
  list,
  renderItem,
  header,
  empty,
  contentContainerStyle,
  ...props
}) {
  const { t } = useTranslation();
  const refreshProps = useRefresh();

  function renderFooter() {
    if (list.isFetchNextPageError) {
      return (
        <ErrorNotice
          error={list.error}
          action={{ label: t('common.tryAgain'), onPress: list.fetchNextPage }}
        />
      );
    }
    return list.hasNextPage ? <Skeleton rowCount={1} /> : null;
  }

  return (
    <FlatList
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layout.stack}
      ListEmptyComponent={<QueryView query={list}>{() => empty}</QueryView>}
      ListFooterComponent={renderFooter()}
      onEndReached={() =>
        list.hasNextPage &&
        !list.isFetchingNextPage &&
        !list.isFetchNextPageError &&
        list.fetchNextPage()
      }
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        layout.screenContent,
        styles.content,
        contentContainerStyle,
      ]}
      {...refreshProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
