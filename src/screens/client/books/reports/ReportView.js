import { View } from 'react-native';
import QueryView from '../../../../components/QueryView';
import Skeleton from '../../../../components/Skeleton';
import { layout } from '../../../../styles/layout';

/** Keeps the period button within reach when a report fails to load, such as an uncached period while offline. */
export default function ReportView({ query, periodButton, children }) {
  return (
    <>
      {query.error && !query.data && (
        <View style={layout.spreadRow}>{periodButton}</View>
      )}
      <QueryView
        query={query}
        skeleton={<Skeleton blockHeight={270} rowCount={3} />}
      >
        {children}
      </QueryView>
    </>
  );
}
