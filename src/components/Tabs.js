import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';
import AppText from './AppText';
import Touchable from './Touchable';

/** Underlined tabs. `options` is a list of `{ value, label }`. */
export default function Tabs({ options, value, onChange }) {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <AppText
                weight={isSelected ? 'bold' : 'regular'}
                secondary={!isSelected}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.xs },
  tab: {
    minHeight: 46,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
});
