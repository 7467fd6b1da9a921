import {
  formatLocalTime,
  formatUaeTime,
  getUaeDate,
} from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';

const DAY_AND_TIME = 'ddd D MMM, HH:mm';

/** Returns a Map from each UAE date to its slots, in the order of `slots`. */
export function groupSlotsByDate(slots) {
  const slotsByDate = new Map();
  for (const slot of slots) {
    const date = getUaeDate(slot.startsAt);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return slotsByDate;
}

export function useSlotTime() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  /** Returns the device's time, with its weekday on another day, or null when it equals UAE time. */
  function getDeviceTime(startsAt) {
    const isSame = pattern =>
      formatLocalTime(startsAt, language, pattern) ===
      formatUaeTime(startsAt, language, pattern);
    if (isSame(DAY_AND_TIME)) {
      return null;
    }
    return formatLocalTime(
      startsAt,
      language,
      isSame('D') ? 'HH:mm' : 'ddd HH:mm',
    );
  }

  return {
    getDeviceTime,
    /** "Thu 14 Jan, 10:30 UAE time" */
    getUaeText: startsAt =>
      t('appointments.uaeTime', {
        time: formatUaeTime(
          startsAt,
          language,
          t('appointments.dayAndTimePattern'),
        ),
      }),
    /** "06:30 your time", or null */
    getDeviceText(startsAt) {
      const time = getDeviceTime(startsAt);
      return time && t('appointments.deviceTime', { time });
    },
  };
}
