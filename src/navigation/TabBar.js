import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

export default function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, labelKey, icon, Indicator }, index) => {
        const isSelected = state.index === index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.marker, isSelected && styles.selectedMarker]}
            />
            <View>
              <Icon
                name={icon}
                size={24}
                color={isSelected ? colors.primaryText : colors.textSecondary}
              />
              {Indicator && <Indicator />}
            </View>
            <AppText
              variant="small"
              weight={isSelected ? 'bold' : 'regular'}
              secondary={!isSelected}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
  marker: {
    width: '64%',
    height: 3,
    marginBottom: spacing.xs,
    borderBottomStartRadius: 3,
    borderBottomEndRadius: 3,
  },
  selectedMarker: { backgroundColor: colors.primary },
});
