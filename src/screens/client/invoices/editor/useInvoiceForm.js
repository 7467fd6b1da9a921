import {
  calculateInvoiceTotals,
  getSendErrorCode,
  invoiceSchema,
} from '@marsa/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, createOfflineError } from '../../../../api/client';
import { useForm } from '../../../../components/form/useForm';
import { useCompany } from '../../../../hooks/useCompanies';
import { useDraftWrites, useSendInvoice } from '../../../../hooks/useInvoices';
import { getCurrentDate } from '../../../../utils/currentDate';
import { showSavedToast, showToast } from '../../../../utils/toast';

const MISSING_DETAILS_CODES = ['trn_required', 'company_address_required'];

/**
 * The editor's form. `submit({ shouldSend })` saves the draft, then sends it when asked. `company`
 * in that argument is a just-updated company that the query has not delivered yet.
 */
export function useInvoiceForm(draft, { onMissingDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeCompany = useCompany();
  const { saveRecord } = useDraftWrites();
  const sendInvoice = useSendInvoice();
  const versionRef = useRef(draft.version);

  async function saveDraft(values) {
    const { recipient } = form.values;
    const result = await saveRecord({
      ...values,
      ...calculateInvoiceTotals(values.lines),
      id: draft.id,
      version: versionRef.current,
      status: 'draft',
      recipient,
      customerName: recipient.name,
    });
    versionRef.current = result.record.version;
    form.markSaved();
    return result;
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
    const { isSynced } = await saveDraft(values);
    if (!isSynced) {
      throw createOfflineError(
        `Draft ${draft.id} is queued and cannot be sent yet`,
      );
    }
    return sendInvoice.mutateAsync(draft.id);
  }

  const form = useForm({
    schema: invoiceSchema,
    initialValues: draft,
    onSubmit: (values, { shouldSend, company = activeCompany }) =>
      shouldSend ? saveAndSend(values, company) : saveDraft(values),
    onSuccess: (result, { shouldSend }) => {
      if (shouldSend) {
        showToast(
          t('invoices.sentTo', {
            number: result.number,
            email: result.recipient.email,
          }),
        );
        navigation.replace('InvoiceDetail', { invoiceId: draft.id });
      } else {
        showSavedToast(t, result, t('invoices.draftSaved'));
        navigation.goBack();
      }
    },
  });
  return form;
}
