import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  bookAppointment,
  cancelAppointment,
  getAppointment,
  listAdvisorSlots,
  listOpenSlots,
  publishSlots,
  withdrawDaySlots,
  withdrawSlot,
} from '../api/appointments';
import { useCompanyMutation, useCompanyQuery } from './useCompanyData';
import { useApiClient } from './useSession';

const ADVISOR_SLOTS_KEY = ['advisor', 'slots'];

export const useAppointment = caseId =>
  useCompanyQuery(['appointment'], getAppointment, caseId);

export const useOpenSlots = caseId =>
  useCompanyQuery(['slots'], listOpenSlots, caseId, { staleTime: 0 });

export const useBookAppointment = () =>
  useCompanyMutation(bookAppointment, ({ appointment }) => [
    'appointment',
    appointment.caseId,
  ]);

export const useCancelAppointment = () => useCompanyMutation(cancelAppointment);

export function useAdvisorSlots() {
  const client = useApiClient();
  return useQuery({
    queryKey: ADVISOR_SLOTS_KEY,
    queryFn: () => listAdvisorSlots(client),
  });
}

function useSlotMutation(request) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => request(client, variables),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ADVISOR_SLOTS_KEY });
    },
  });
}

export const usePublishSlots = () => useSlotMutation(publishSlots);

export const useWithdrawSlot = () => useSlotMutation(withdrawSlot);

export const useWithdrawDaySlots = () => useSlotMutation(withdrawDaySlots);
