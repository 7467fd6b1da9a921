import { getUaeDate } from '@marsa/domain/dates';

/** The current date is the date in the UAE, wherever the phone is. */
export const getCurrentDate = () => getUaeDate(new Date());
