import FormationRequestScreen from './FormationRequestScreen';
import ServiceRequestScreen from './ServiceRequestScreen';
import StartCompanyScreen from './StartCompanyScreen';

export const serviceScreens = {
  FormationRequest: FormationRequestScreen,
  ServiceRequest: ServiceRequestScreen,
  StartCompany: StartCompanyScreen,
};
