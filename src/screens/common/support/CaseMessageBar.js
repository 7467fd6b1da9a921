import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import CountBadge from '../../../components/CountBadge';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useUnreadMessageCount } from '../../../hooks/useMessages';
import { useIsOwner } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, sizes, spacing } from '../../../styles/spacing';

/** Opens the case's thread, which has the id of the case. */
export default function CaseMessageBar({ serviceCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount({ threadId: serviceCase.id });
  const label = t(
    useIsOwner() ? 'support.messageAdvisor' : 'support.messageClient',
  );
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Thread', { threadId: serviceCase.id })
      }
      style={[layout.row, styles.bar]}
    >
      <Icon name="chat-outline" size={20} color={colors.textSecondary} />
      <AppText secondary numberOfLines={1} style={layout.fill}>
        {label}
      </AppText>
      <CountBadge count={count} label={t('support.unreadCount', { count })} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
});
