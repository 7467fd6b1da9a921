import { isCaseOpen } from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import Section from '../../../components/Section';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Skeleton from '../../../components/Skeleton';
import {
  useAppointment,
  useCancelAppointment,
} from '../../../hooks/useAppointments';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import { showToast } from '../../../utils/toast';
import AppointmentCard from './AppointmentCard';

export default function CaseAppointmentSection({ serviceCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const query = useAppointment(serviceCase.id);
  const cancelAppointment = useCancelAppointment();
  const cancelSheet = useSheet();
  const canBook =
    isOwner &&
    isCaseOpen(serviceCase) &&
    Boolean(serviceCase.assignedAdvisorId);
  const openBooking = isRescheduling =>
    navigation.navigate('BookAppointment', {
      caseId: serviceCase.id,
      isRescheduling,
    });

  function renderAppointment({ appointment }) {
    if (!appointment) {
      return (
        <Card isList>
          <ListRow
            icon="calendar-plus"
            tone="info"
            title={t('appointments.book')}
            subtitle={t('appointments.bookHint')}
            onPress={() => openBooking(false)}
          />
        </Card>
      );
    }
    const isUpcoming = new Date(appointment.startsAt) > new Date();
    return (
      <AppointmentCard
        appointment={appointment}
        onReschedule={canBook && (() => openBooking(true))}
        onCancel={isUpcoming && cancelSheet.open}
      />
    );
  }

  if (!canBook && !query.data?.appointment) {
    return null;
  }
  return (
    <Section title={t('appointments.title')}>
      <QueryView query={query} isCompact skeleton={<Skeleton rowCount={1} />}>
        {renderAppointment}
      </QueryView>
      <ConfirmSheet
        isOpen={cancelSheet.isOpen}
        isDestructive
        icon="calendar-remove-outline"
        title={t('appointments.cancelTitle')}
        message={t(
          isOwner
            ? 'appointments.cancelMessage'
            : 'appointments.advisorCancelMessage',
        )}
        cancelLabel={t('appointments.keep')}
        confirmLabel={t('appointments.confirmCancel')}
        onConfirm={async () => {
          await cancelAppointment.mutateAsync(serviceCase.id);
          showToast(t('appointments.cancelled'));
        }}
        onClose={cancelSheet.close}
      />
    </Section>
  );
}
