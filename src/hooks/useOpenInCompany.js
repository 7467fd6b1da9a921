import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getCompany } from '../api/companies';
import { getErrorText } from '../utils/errorText';
import { showErrorToast } from '../utils/toast';
import { getCompanyKey } from './queryKeys';
import { useAction } from './useAction';
import { useActivateCompany } from './useCompanies';
import { useApiClient, useCompanyId } from './useSession';

/** Returns `open(companyId, { name, params })`, which shows a screen with that company active. */
export function useOpenInCompany() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const activeCompanyId = useCompanyId();
  const activateCompany = useActivateCompany();

  async function openRoute(companyId, { name, params }) {
    const company = await queryClient.ensureQueryData({
      queryKey: [...getCompanyKey(companyId), 'profile', null],
      queryFn: () => getCompany(client, companyId),
    });
    if (companyId === activeCompanyId) {
      navigation.navigate(name, params);
      return;
    }
    // The screens above the tabs show records of the previous company, so they close.
    const stackNavigation = navigation.getParent() ?? navigation;
    const [rootRoute] = stackNavigation.getState().routes;
    activateCompany(company);
    stackNavigation.reset({ index: 1, routes: [rootRoute, { name, params }] });
  }

  return useAction(openRoute, {
    onError: error => showErrorToast(getErrorText(t, error)),
  }).run;
}
