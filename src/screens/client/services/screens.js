import ServiceRequestScreen from './ServiceRequestScreen';
import StartCompanyScreen from './StartCompanyScreen';

export const serviceScreens = {
  ServiceRequest: ServiceRequestScreen,
  StartCompany: StartCompanyScreen,
};
