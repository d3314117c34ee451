import type { PlainDate } from "@gas-delivery/domain/schedule";
import { DateTime } from "luxon";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const DEFAULT_TIME_ZONE = "America/Mexico_City";

export const later = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);

interface WallClock {
  date: PlainDate;
  hour: number;
}

// Time zone lookups are slow, and every request in a minute asks the same question.
const lastAnswers = new Map<string, WallClock & { minute: number }>();

/** The date and hour in a zone at an instant. */
export function wallClock(instant: Date, timeZone: string): WallClock {
  const minute = Math.floor(instant.getTime() / MINUTE);
  let answer = lastAnswers.get(timeZone);
  if (answer?.minute !== minute) {
    const local = DateTime.fromJSDate(instant, { zone: timeZone });
    answer = { minute, date: local.toFormat("yyyy-MM-dd"), hour: local.hour };
    lastAnswers.set(timeZone, answer);
  }
  return answer;
}

/** The instant at which a zone's clocks show `time` (HH:mm) on `date`. */
export const instantOf = (date: PlainDate, time: string, timeZone: string): Date =>
  DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();

export const startOfDay = (date: PlainDate, timeZone: string): Date => instantOf(date, "00:00", timeZone);

export const addMonths = (date: PlainDate, months: number): PlainDate =>
  DateTime.fromISO(date, { zone: "utc" }).plus({ months }).toFormat("yyyy-MM-dd");

export function startOfNextMonth(instant: Date, timeZone: string): Date {
  const firstOfMonth = `${wallClock(instant, timeZone).date.slice(0, 8)}01`;
  return startOfDay(addMonths(firstOfMonth, 1), timeZone);
}

/** The wait after a gateway call's nth failure: 2 s, 4 s, 8 s… up to five minutes. */
export const backoff = (attempts: number): number => Math.min(2 ** attempts * SECOND, 5 * MINUTE);
