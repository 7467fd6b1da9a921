import { View } from 'react-native';
import Notice from '../../../components/Notice';
import SummaryCard from '../../../components/SummaryCard';
import { layout } from '../../../styles/layout';

/** The figure that a list of entries adds up to, when it has one, and what the entries mean. */
export default function EntriesHeader({ label, amount, helpText }) {
  return (
    <View style={layout.stack}>
      {amount && <SummaryCard label={label} amount={amount} />}
      <Notice message={helpText} />
    </View>
  );
}
