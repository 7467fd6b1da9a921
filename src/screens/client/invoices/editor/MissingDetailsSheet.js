import { taxInvoiceDetailsSchema } from '@marsa/domain/companies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import FormSheet from '../../../../components/form/FormSheet';
import TextField from '../../../../components/form/TextField';
import { useCompany } from '../../../../hooks/useCompanies';
import { useCompanyForm } from '../../companies/useCompanyForm';

/** Asks for the company details that a tax invoice needs, in the middle of a Send. */
export default function MissingDetailsSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const [{ trn, address }] = useState(useCompany());
  const form = useCompanyForm(taxInvoiceDetailsSchema, onSaved);
  return (
    <FormSheet
      form={form}
      title={t(trn ? 'errors.company_address_required' : 'errors.trn_required')}
      submitLabel={t('invoices.saveAndSend')}
      onClose={onClose}
    >
      <AppText secondary>{t('invoices.missingDetails')}</AppText>
      {!trn && (
        <TextField
          name="trn"
          kind="digits"
          label={t('company.trn')}
          hint={t('company.trnHint')}
        />
      )}
      {!address && (
        <TextField
          name="address"
          label={t('company.address')}
          onDone={form.submit}
        />
      )}
    </FormSheet>
  );
}
