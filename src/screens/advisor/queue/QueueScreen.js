import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import Tabs from '../../../components/Tabs';
import { useQueueCounts } from '../../../hooks/useAdvisor';
import { useSearch } from '../../../hooks/useSearch';
import { spacing } from '../../../styles/spacing';
import NotificationBell from '../../common/notifications/NotificationBell';
import QueueList from './QueueList';
import UnassignedList from './UnassignedList';

export default function QueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState('my_turn');
  const [isSearching, setIsSearching] = useState(false);
  const { text, setText, search } = useSearch();
  const counts = useQueueCounts().data ?? {};
  const tabs = Object.entries({
    my_turn: counts.myTurn,
    with_client: counts.withClient,
    with_authority: counts.withAuthority,
    unassigned: counts.unassigned,
    closed: null,
  }).map(([value, count]) => ({
    value,
    label: [t(`advisor.queues.${value}.title`), count]
      .filter(Boolean)
      .join(' '),
  }));

  function toggleSearch() {
    setText('');
    setIsSearching(!isSearching);
  }

  function renderList() {
    if (isSearching) {
      return <QueueList search={search} />;
    }
    return queue === 'unassigned' ? (
      <UnassignedList />
    ) : (
      <QueueList key={queue} queue={queue} />
    );
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="account-multiple-outline"
        label={t('advisor.clients')}
        onPress={() => navigation.navigate('Clients')}
      />
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'common.close' : 'common.search')}
        onPress={toggleSearch}
      />
      <NotificationBell />
    </View>
  );
  const subheader = isSearching ? (
    <View style={styles.search}>
      <SearchBar
        isOnSurface
        autoFocus
        label={t('advisor.searchHint')}
        value={text}
        onChangeText={setText}
      />
    </View>
  ) : (
    <Tabs options={tabs} value={queue} onChange={setQueue} />
  );
  return (
    <Screen title={t('advisor.queue')} trailing={actions} subheader={subheader}>
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
