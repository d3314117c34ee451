import dayjs from "dayjs";
import "dayjs/locale/es-mx";

import { currentLanguage } from "./i18n";

const conventions = {
  en: { locale: "en", long: "dddd D MMMM" },
  es: { locale: "es-mx", long: "dddd D [de] MMMM" },
};

/** A plain `YYYY-MM-DD` date, shown as written, or an instant, shown in the phone's time. */
type When = string | number | Date;

const format = (when: When, pattern: string) =>
  dayjs(when).locale(conventions[currentLanguage()].locale).format(pattern);

/** "3 Jan", with the year when it is not this one. */
export const formatShortDate = (when: When) =>
  format(when, dayjs(when).isSame(dayjs(), "year") ? "D MMM" : "D MMM YYYY");

/** "Saturday 16 January" */
export const formatLongDate = (when: When) => format(when, conventions[currentLanguage()].long);

/** "14:05" */
export const formatTime = (when: When) => format(when, "HH:mm");

/** "3 Jan, 14:05" */
export const formatDayAndTime = (when: When) => `${formatShortDate(when)}, ${formatTime(when)}`;

/** The time alone for today, otherwise with its date. */
export const formatRecent = (when: When) =>
  dayjs(when).isSame(dayjs(), "day") ? formatTime(when) : formatDayAndTime(when);

/** "Sat", "16" and "Jan", for a date card. */
export const dateParts = (when: When) => ({
  weekday: format(when, "ddd"),
  day: format(when, "D"),
  month: format(when, "MMM"),
});

/** Date pickers work in the phone's calendar; these two cross over without shifting the day. */
export const toPlainDate = (date: Date) => dayjs(date).format("YYYY-MM-DD");
export const fromPlainDate = (date: string) => dayjs(date).hour(12).toDate();
