import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import { useCompany } from '../../../hooks/useCompanies';
import { useIsOwner } from '../../../hooks/useSession';

/** Explains to its owner why a company without a licence cannot send invoices. */
export default function FormationNotice() {
  const { t } = useTranslation();
  const company = useCompany();
  return useIsOwner() && company.status !== 'licensed' ? (
    <Notice message={t('invoices.inFormation')} />
  ) : null;
}
