import { useQueryClient } from '@tanstack/react-query';
import { useCompanyId, useIsOwner } from '../hooks/useSession';
import { calendarScreens } from '../screens/advisor/calendar/screens';
import { advisorScreens } from '../screens/advisor/screens';
import { useLiveUpdates } from '../live/useLiveUpdates';
import { booksScreens } from '../screens/client/books/screens';
import { companyScreens } from '../screens/client/companies/screens';
import { customerScreens } from '../screens/client/customers/screens';
import { deadlineScreens } from '../screens/client/deadlines/screens';
import { invoiceScreens } from '../screens/client/invoices/screens';
import { serviceScreens } from '../screens/client/services/screens';
import { taxScreens } from '../screens/client/tax/screens';
import { accountScreens } from '../screens/common/account/screens';
import { appointmentScreens } from '../screens/common/appointments/screens';
import { caseScreens } from '../screens/common/cases/screens';
import { fileScreens } from '../screens/common/files/screens';
import AdvisorTabs from './AdvisorTabs';
import { notificationScreens } from '../screens/common/notifications/screens';
import { supportScreens } from '../screens/common/support/screens';
import { syncScreens } from '../screens/common/sync/screens';
import { useOfflinePrefetch } from '../sync/useOfflinePrefetch';
import AppStack from './AppStack';
import ClientTabs from './ClientTabs';

const SCREENS = {
  ClientTabs,
  AdvisorTabs,
  ...advisorScreens,
  ...accountScreens,
  ...fileScreens,
  ...companyScreens,

  ...serviceScreens,
  ...caseScreens,
  ...appointmentScreens,
  ...calendarScreens,

  ...supportScreens,
  ...notificationScreens,
  ...syncScreens,

  ...customerScreens,
  ...invoiceScreens,

  ...booksScreens,
  ...taxScreens,
  ...deadlineScreens,
};

export default function SignedInStack() {
  const queryClient = useQueryClient();
  const companyId = useCompanyId();
  const isOwner = useIsOwner();
  const ownerRouteName = companyId ? 'ClientTabs' : 'CompanyPicker';
  useLiveUpdates();
  useOfflinePrefetch();
  // Screens stay mounted behind one another, so returning to one would not refetch it otherwise.
  const refetchStaleQueries = () =>
    queryClient.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
  return (
    <AppStack
      screens={SCREENS}
      initialRouteName={isOwner ? ownerRouteName : 'AdvisorTabs'}
      onStateChange={refetchStaleQueries}
    />
  );
}
