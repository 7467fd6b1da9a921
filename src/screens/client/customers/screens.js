import CustomersScreen from './CustomersScreen';

export const customerScreens = { Customers: CustomersScreen };
