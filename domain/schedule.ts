/** A calendar day as YYYY-MM-DD. The server works these out in the zone's time, so they compare as text. */
export type PlainDate = string;

export const WINDOWS = ["08-12", "12-16", "16-19"] as const;
export type DeliveryWindow = (typeof WINDOWS)[number];

export const MAX_DAYS_AHEAD = 30;
export const MAX_SCHEDULED_ORDERS = 3;
const DELIVERY_HOURS = { from: 8, until: 19 } as const;

export function windowTimes(window: DeliveryWindow): { start: string; end: string } {
  return { start: `${window.slice(0, 2)}:00`, end: `${window.slice(3)}:00` };
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
}

export function schedulableDates(today: PlainDate): { firstDate: PlainDate; lastDate: PlainDate } {
  return { firstDate: addDays(today, 1), lastDate: addDays(today, MAX_DAYS_AHEAD) };
}

export function isSchedulable(date: PlainDate, today: PlainDate): boolean {
  const { firstDate, lastDate } = schedulableDates(today);
  return date >= firstDate && date <= lastDate;
}

export const isDeliveryHour = (hour: number): boolean =>
  hour >= DELIVERY_HOURS.from && hour < DELIVERY_HOURS.until;
