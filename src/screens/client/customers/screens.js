import CustomerDetailScreen from './CustomerDetailScreen';
import CustomersScreen from './CustomersScreen';

export const customerScreens = {
  Customers: CustomersScreen,
  CustomerDetail: CustomerDetailScreen,
};
