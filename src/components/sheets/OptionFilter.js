import { ScrollView } from 'react-native';
import Chips from '../Chips';

/** One scrolling row of filter chips. The `value` null selects all options. */
export default function OptionFilter({ allLabel, options, ...chipsProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Chips
        {...chipsProps}
        options={[{ value: null, label: allLabel }, ...options]}
      />
    </ScrollView>
  );
}
