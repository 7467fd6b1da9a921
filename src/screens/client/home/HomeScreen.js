import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useCompany } from '../../../hooks/useCompanies';
import ComingUpSection from './ComingUpSection';
import FirstStepsSection from './FirstStepsSection';
import FormationSection from './FormationSection';
import HomeHeader from './HomeHeader';
import OpenCasesSection from './OpenCasesSection';
import QuickActions from './QuickActions';
import UnpaidInvoicesCard from './UnpaidInvoicesCard';

export default function HomeScreen() {
  const isLicensed = useCompany().status === 'licensed';
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {isLicensed ? (
          <>
            <UnpaidInvoicesCard />
            <QuickActions />
            <FirstStepsSection />
            <ComingUpSection />
            <OpenCasesSection />
          </>
        ) : (
          <FormationSection />
        )}
      </ScrollContent>
    </Screen>
  );
}
