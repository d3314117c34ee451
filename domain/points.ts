import type { Centavos } from "./money";

export const POINT_VALUE: Centavos = 10;
export const SPEND_PER_POINT: Centavos = 1000;
export const MAX_DISCOUNT_PERCENT = 50;

export const pointsWorth = (points: number): Centavos => points * POINT_VALUE;

export const pointsEarnedOn = (paid: Centavos): number => Math.floor(paid / SPEND_PER_POINT);

export const mostPointsUsableOn = (subtotal: Centavos): number =>
  Math.floor((subtotal * MAX_DISCOUNT_PERCENT) / (100 * POINT_VALUE));
