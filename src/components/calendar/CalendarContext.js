import { createContext } from 'react';

/** `{ minDate, maxDate, getDayState, onSelect }`. The library memoises its days, and a context still updates them. */
export const CalendarContext = createContext(null);
