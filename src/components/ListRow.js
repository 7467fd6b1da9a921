import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/spacing';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';
import WrappingRow from './WrappingRow';

/** A row of a list card. A pressable row ends in a chevron unless `trailing` replaces it. */
export default function ListRow({
  title,
  subtitle,
  subtitleColor,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      {...props}
      style={[layout.row, styles.row]}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <WrappingRow trailing={trailing} style={layout.fill}>
        <AppText weight="bold">{title}</AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            secondary
            color={subtitleColor}
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
      </WrappingRow>
      {trailing === undefined && onPress && (
        <Icon name="chevron-right" color={colors.textSecondary} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
});
