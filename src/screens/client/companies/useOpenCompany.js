import { useNavigation } from '@react-navigation/native';
import { useActivateCompany } from '../../../hooks/useCompanies';

/** Returns a function that opens a company on Home, with `routes` stacked above it. */
export function useOpenCompany() {
  const navigation = useNavigation();
  const activateCompany = useActivateCompany();
  return (company, routes = []) => {
    activateCompany(company);
    navigation.reset({
      index: routes.length,
      routes: [{ name: 'ClientTabs' }, ...routes],
    });
  };
}
