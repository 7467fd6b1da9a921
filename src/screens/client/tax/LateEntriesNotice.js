import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useCompany } from '../../../hooks/useCompanies';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import { useRecordDisclosure } from '../../../hooks/useTax';

function DisclosureActions({ summary: { id, status, unreportedVat } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const recordDisclosure = useRecordDisclosure();
  const sheet = useSheet();
  return (
    <>
      <Button
        variant="secondary"
        icon="chat-outline"
        label={t('tax.disclosure.askAdvisor')}
        onPress={() => navigation.popTo('ClientTabs', { screen: 'Support' })}
      />
      {status === 'filed' && (
        <Button
          variant="link"
          label={t('tax.disclosure.record')}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        icon="file-check-outline"
        title={t('tax.disclosure.confirmTitle')}
        message={t('tax.disclosure.confirmMessage', {
          amount: formatMoney(unreportedVat),
        })}
        confirmLabel={t('tax.yesFiled')}
        onConfirm={() =>
          recordDisclosure.mutateAsync({
            taxPeriodId: id,
            amount: unreportedVat,
          })
        }
        onClose={sheet.close}
      />
    </>
  );
}

/** Says what happens to changes that were made in the period after its figures were confirmed. */
export default function LateEntriesNotice({ summary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { vatRegistered } = useCompany();
  const { id, updatedFigures, revisedTax, unreportedVat, requiresDisclosure } =
    summary;
  const disclosureKey = vatRegistered
    ? 'tax.disclosure.required'
    : 'tax.disclosure.noLaterReturn';
  if (updatedFigures) {
    return <Notice tone="primary" message={t('tax.booksChanged')} />;
  }
  if (revisedTax) {
    return (
      <Notice
        tone="primary"
        message={t('tax.taxRevised', { amount: formatMoney(revisedTax) })}
      />
    );
  }
  if (unreportedVat === null) {
    return null;
  }
  return (
    <>
      <Notice
        tone={requiresDisclosure ? 'danger' : 'info'}
        message={t(
          requiresDisclosure ? disclosureKey : 'tax.movesToNextReturn',
          { amount: formatMoney(unreportedVat) },
        )}
        action={{
          label: t('tax.view'),
          onPress: () =>
            navigation.push('TaxEntries', {
              taxPeriodId: id,
              group: 'unreported',
            }),
        }}
      />
      {requiresDisclosure && isOwner && <DisclosureActions summary={summary} />}
    </>
  );
}
