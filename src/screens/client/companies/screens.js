import AddCompanyScreen from './AddCompanyScreen';
import CompanyPickerScreen from './CompanyPickerScreen';
import CompanySettingsScreen from './CompanySettingsScreen';

export const companyScreens = {
  CompanyPicker: CompanyPickerScreen,
  AddCompany: AddCompanyScreen,
  CompanySettings: CompanySettingsScreen,
};
