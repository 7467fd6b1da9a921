import ClientOverviewScreen from './clients/ClientOverviewScreen';
import ClientsScreen from './clients/ClientsScreen';

export const advisorScreens = {
  Clients: ClientsScreen,
  ClientOverview: ClientOverviewScreen,
};
