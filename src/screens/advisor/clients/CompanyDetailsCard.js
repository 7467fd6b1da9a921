import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import ValueRow from '../../../components/ValueRow';
import { useFormat } from '../../../hooks/useFormat';

export default function CompanyDetailsCard({ company }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (company.status === 'in_formation') {
    return <Notice message={t('advisor.inFormation')} />;
  }
  const describeRegistration = (isRegistered, trn) =>
    isRegistered
      ? (trn ?? t('advisor.registered'))
      : t('advisor.notRegistered');
  return (
    <Card isList>
      <ValueRow label={t('company.licenceNo')} value={company.licenceNo} />
      <ValueRow
        label={t('company.licenceExpiry')}
        value={formatDate(company.licenceExpiry)}
      />
      <ValueRow
        label={t('common.vat')}
        value={describeRegistration(company.vatRegistered, company.trn)}
      />
      <ValueRow
        label={t('advisor.corporateTax')}
        value={describeRegistration(company.ctRegistered, company.ctTrn)}
      />
      <ValueRow
        label={t('company.financialYearEnd')}
        value={t('company.endOfMonth', {
          month: formatDate(company.financialYearEnd, 'MMMM'),
        })}
      />
      {company.address ? (
        <ValueRow label={t('company.address')} value={company.address} />
      ) : null}
    </Card>
  );
}
