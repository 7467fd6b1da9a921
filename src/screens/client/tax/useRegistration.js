import { useNavigation } from '@react-navigation/native';
import { useCases } from '../../../hooks/useCases';
import { useIsOwner } from '../../../hooks/useSession';

/** Returns the open registration case of `taxType`, and a function that opens it or, for the owner, a new request. */
export function useRegistration(taxType) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const type = `${taxType}_registration`;
  const openCase = useCases({ isOpen: true }).items?.find(
    serviceCase => serviceCase.type === type,
  );
  const route = openCase
    ? ['CaseDetail', { caseId: openCase.id }]
    : ['ServiceRequest', { type }];
  return {
    openCase,
    openRegistration:
      openCase || isOwner ? () => navigation.navigate(...route) : undefined,
  };
}
