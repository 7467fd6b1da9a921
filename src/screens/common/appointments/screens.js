import BookAppointmentScreen from './BookAppointmentScreen';

export const appointmentScreens = { BookAppointment: BookAppointmentScreen };
