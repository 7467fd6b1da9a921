import {
  calculateInvoiceTotals,
  getSendErrorCode,
  invoiceSchema,
} from '@marsa/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, createOfflineError } from '../../../../api/client';
import { getInvoiceFile } from '../../../../api/invoices';
import { useForm } from '../../../../components/form/useForm';
import { useCompany } from '../../../../hooks/useCompanies';
import { useDraftWrites, useSendInvoice } from '../../../../hooks/useInvoices';
import { isChangedElsewhere } from '../../../../sync/entries';
import { getCurrentDate } from '../../../../utils/currentDate';
import { showSavedToast, showToast } from '../../../../utils/toast';

const MISSING_DETAILS_CODES = ['trn_required', 'company_address_required'];

/** A refused change that was discarded can have the same version as the other device's edit. */
function isOutdated(savedDraft, latestDraft) {
  if (!savedDraft || !latestDraft) {
    return false;
  }
  const isRefusalResolved =
    savedDraft.syncState === 'refused' && !latestDraft.syncState;
  return isRefusalResolved || latestDraft.version > savedDraft.version;
}

/**
 * The editor's form. `submit({ action })` saves the draft, and then leaves ("save"), sends it
 * ("send") or opens it ("preview"). `company` in that argument is a just-updated company that the
 * query has not delivered yet. `onReload(latestDraft)` asks to replace an untouched, outdated form.
 */
export function useInvoiceForm(
  draft,
  { latestDraft, onReload, onMissingDetails },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeCompany = useCompany();
  const { saveRecord } = useDraftWrites();
  const sendInvoice = useSendInvoice();
  const [savedDraft, setSavedDraft] = useState(draft.version ? draft : null);

  async function saveDraft(values) {
    const { recipient } = form.values;
    try {
      const result = await saveRecord({
        ...values,
        ...calculateInvoiceTotals(values.lines),
        id: draft.id,
        version: savedDraft?.version,
        status: 'draft',
        recipient,
        customerName: recipient.name,
      });
      setSavedDraft(result.record);
      form.markSaved();
      return result;
    } catch (error) {
      // The sync queue keeps this input until the user chooses between the two versions.
      if (isChangedElsewhere(error)) {
        form.markSaved();
      }
      throw error;
    }
  }

  async function saveAndSend(values, company) {
    const code = getSendErrorCode(company, values, getCurrentDate());
    if (code) {
      if (MISSING_DETAILS_CODES.includes(code)) {
        onMissingDetails();
      }
      throw new ApiError({
        status: 422,
        code,
        message: `Invoice ${draft.id} cannot be sent: ${code}`,
      });
    }
    const { record, isSynced } = await saveDraft(values);
    if (!isSynced) {
      throw createOfflineError(
        `Draft ${draft.id} is queued and cannot be sent yet`,
      );
    }
    return sendInvoice.mutateAsync(record);
  }

  const successHandlers = {
    save(result) {
      showSavedToast(t, result, t('invoices.draftSaved'));
      navigation.goBack();
    },
    send({ number, recipient }) {
      showToast(t('invoices.sentTo', { number, email: recipient.email }));
      navigation.replace('InvoiceDetail', { invoiceId: draft.id });
    },
    preview({ isSynced }) {
      // The editor stays open, so later changes must ask before they are discarded.
      form.canLeaveRef.current = false;
      if (isSynced) {
        navigation.push(
          'FilePreview',
          getInvoiceFile(
            activeCompany.id,
            draft.id,
            t('invoices.statuses.draft'),
          ),
        );
      } else {
        navigation.push('InvoiceDetail', {
          invoiceId: draft.id,
          isPreview: true,
        });
      }
    },
  };

  const form = useForm({
    schema: invoiceSchema,
    initialValues: draft,
    onSubmit: (values, { action, company = activeCompany }) =>
      action === 'send' ? saveAndSend(values, company) : saveDraft(values),
    onSuccess: (result, { action }) => successHandlers[action](result),
  });

  const shouldReload =
    isOutdated(savedDraft, latestDraft) && !form.isDirty && !form.isSubmitting;
  useEffect(() => {
    if (shouldReload) {
      onReload(latestDraft);
    }
  }, [shouldReload, latestDraft, onReload]);

  return { ...form, savedDraft };
}
