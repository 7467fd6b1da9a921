import { listInvoiceActions } from '@marsa/domain/invoiceActions';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getInvoiceFile } from '../../../../api/invoices';
import { useShareFile } from '../../../../components/files/useShareFile';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';
import { useEmailInvoice } from '../../../../hooks/useInvoices';
import { useCompanyId, useIsOwner } from '../../../../hooks/useSession';
import { usePlatform } from '../../../../platform/PlatformContext';
import { getErrorText } from '../../../../utils/errorText';
import { showErrorToast, showToast } from '../../../../utils/toast';

const READ_ACTIONS = ['view_pdf', 'share_pdf'];

/** Returns `{ onPress, isLoading }` for an action that reports its failure in a toast. */
function useToastAction(action) {
  const { t } = useTranslation();
  const { run, isRunning } = useAction(action, {
    onError: error => showErrorToast(getErrorText(t, error)),
  });
  return { onPress: run, isLoading: isRunning };
}

/** The id changes only after a success, so a retry after a timeout sends no second e-mail. */
function useEmailAction(invoice, kind) {
  const { t } = useTranslation();
  const emailInvoice = useEmailInvoice();
  const emailIdRef = useRef(null);
  return useToastAction(async () => {
    emailIdRef.current ??= createUuid();
    const { recipientEmail } = await emailInvoice.mutateAsync({
      id: emailIdRef.current,
      invoiceId: invoice.id,
      kind,
    });
    emailIdRef.current = null;
    showToast(t(`invoices.emailQueued.${kind}`, { email: recipientEmail }));
  });
}

/** Returns `{ label, icon, onPress, isLoading }` by action name, for the actions that this user may take. */
export function useInvoiceActions(invoice, { openCashSheet, openVoidSheet }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { shareText } = usePlatform();
  const shareFile = useShareFile();
  const invoiceId = invoice.id;
  const file = getInvoiceFile(
    useCompanyId(),
    invoiceId,
    invoice.number ?? t('invoices.statuses.draft'),
  );
  const shareLink = () =>
    shareText(
      t('invoices.shareMessage', {
        number: invoice.number,
        supplier: invoice.supplier.name,
        amount: formatMoney(invoice.balance),
        url: invoice.payUrl,
      }),
    );

  const actions = {
    view_pdf: {
      icon: 'file-document-outline',
      onPress: () => navigation.push('FilePreview', file),
    },
    share_pdf: {
      icon: 'share-variant-outline',
      ...useToastAction(() => shareFile(file)),
    },
    share_link: { icon: 'link-variant', ...useToastAction(shareLink) },
    resend: { icon: 'email-outline', ...useEmailAction(invoice, 'invoice') },
    remind: useEmailAction(invoice, 'reminder'),
    edit: { onPress: () => navigation.replace('InvoiceEditor', { invoiceId }) },
    duplicate: {
      icon: 'content-copy',
      onPress: () =>
        navigation.push('InvoiceEditor', { sourceInvoice: invoice }),
    },
    record_payment: { onPress: () => openCashSheet('payment') },
    refund: { onPress: () => openCashSheet('refund') },
    credit: {
      icon: 'receipt-text-minus-outline',
      onPress: () => navigation.push('CreditNote', { invoiceId }),
    },
    void: { icon: 'cancel', onPress: openVoidSheet },
  };
  const writeActions = useIsOwner()
    ? listInvoiceActions({ balance: invoice.total, ...invoice })
    : [];
  return Object.fromEntries(
    [...READ_ACTIONS, ...writeActions]
      .filter(name => actions[name])
      .map(name => [
        name,
        { ...actions[name], label: t(`invoices.actions.${name}`) },
      ]),
  );
}
