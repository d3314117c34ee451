/** The country code (with or without the old mobile 1) and the dialling prefixes that Mexico retired in 2019. */
const MEXICAN_NUMBER = /^(?:(?:\+|00)?521?|04[45]|01)?([1-9]\d{9})$/;

/** The ten digits of a Mexican number however it was written, or null. */
export function readPhone(typed: string): string | null {
  // Contact apps paste invisible direction marks and their own hyphens.
  const compact = typed.normalize("NFKC").replace(/[\s().\-\u200e\u200f\u2010-\u2015\u202a-\u202e]/g, "");
  return MEXICAN_NUMBER.exec(compact)?.[1] ?? null;
}

/** "442 123 4567", or "55 1234 5678" in the cities with a two-digit area code. */
export function formatPhone(digits: string): string {
  const groups = /^(55|56|33|81)/.test(digits) ? /^(\d{2})(\d{4})(\d{4})$/ : /^(\d{3})(\d{3})(\d{4})$/;
  return digits.replace(groups, "$1 $2 $3");
}
