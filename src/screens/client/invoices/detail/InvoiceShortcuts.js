import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import { useSheet } from '../../../../hooks/useSheet';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';

const MENU_ACTION_NAMES = ['share_pdf', 'resend', 'credit', 'void'];

function Shortcut({ label, icon, isLoading, onPress }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.shortcut}>
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator color={colors.primaryText} />
        ) : (
          <Icon name={icon} color={colors.primaryText} />
        )}
      </View>
      <AppText variant="small" weight="bold" style={layout.centeredText}>
        {label}
      </AppText>
    </Card>
  );
}

/** A row of the frequent actions, and a menu of the others. `actions` comes from useInvoiceActions. */
export default function InvoiceShortcuts({ actions }) {
  const { t } = useTranslation();
  const menuSheet = useSheet();
  const shortcutNames = [
    'view_pdf',
    actions.share_link ? 'share_link' : 'share_pdf',
    'duplicate',
  ].filter(name => actions[name]);
  const menuNames = MENU_ACTION_NAMES.filter(
    name => actions[name] && !shortcutNames.includes(name),
  );
  return (
    <View style={styles.row}>
      {shortcutNames.map(name => (
        <Shortcut key={name} {...actions[name]} />
      ))}
      {menuNames.length > 0 && (
        <Shortcut
          icon="dots-horizontal"
          label={t('invoices.more')}
          isLoading={menuNames.some(name => actions[name].isLoading)}
          onPress={menuSheet.open}
        />
      )}
      <BottomSheet
        isOpen={menuSheet.isOpen}
        title={t('invoices.moreActions')}
        onClose={menuSheet.close}
      >
        <ScrollView>
          {menuNames.map(name => (
            <ListRow
              key={name}
              icon={actions[name].icon}
              tone={name === 'void' ? 'danger' : 'primary'}
              title={actions[name].label}
              subtitle={t(`invoices.actionHints.${name}`)}
              trailing={null}
              onPress={() => menuSheet.closeThen(actions[name].onPress)}
            />
          ))}
        </ScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  icon: { height: 24, justifyContent: 'center' },
});
