import { countDaysBetween } from '@marsa/domain/dates';
import { findNextOpenPeriod } from '@marsa/domain/taxPeriods';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { useTaxPeriods } from '../../../../hooks/useTax';
import { getCurrentDate } from '../../../../utils/currentDate';

const MAX_COUNTDOWN_DAYS = 90;

/** Returns a line about the licensed `company` by service type, for the services that have one. */
export function useServiceStatusTexts(company) {
  const { t } = useTranslation();
  const { formatDate, formatMonthRange } = useFormat();
  const periods = useTaxPeriods().data?.items ?? [];
  const currentDate = getCurrentDate();

  function getLicenceText() {
    const date = formatDate(company.licenceExpiry);
    const dayCount = countDaysBetween(currentDate, company.licenceExpiry);
    if (dayCount < 0) {
      return t('services.licenceExpired', { date });
    }
    return dayCount > 0 && dayCount <= MAX_COUNTDOWN_DAYS
      ? t('services.licenceExpiresIn', { count: dayCount })
      : t('services.licenceExpiresOn', { date });
  }

  function getReturnText(taxType) {
    const period = findNextOpenPeriod(periods, taxType);
    if (!period) {
      return undefined;
    }
    return period.end < currentDate
      ? t('services.readyToFile', {
          period: formatMonthRange(period.start, period.end),
        })
      : t('services.returnDue', { date: formatDate(period.dueDate) });
  }

  return {
    licence_renewal: getLicenceText(),
    vat_return: company.vatRegistered
      ? getReturnText('vat')
      : t('services.needsVatRegistration'),
    ct_return: getReturnText('ct'),
  };
}
