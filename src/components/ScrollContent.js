import { RefreshControl, ScrollView } from 'react-native';
import { useRefresh } from '../hooks/useRefresh';
import { layout } from '../styles/layout';

/** The padded body of a screen that shows server data. A pull refetches what is on screen. */
export default function ScrollContent({ children }) {
  const refreshProps = useRefresh();
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}
    >
      {children}
    </ScrollView>
  );
}
