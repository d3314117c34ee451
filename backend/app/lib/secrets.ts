import { createHash, randomBytes, timingSafeEqual } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

/** 80 random bits in a form that a person can copy by eye. */
export const newPassword = (): string =>
  randomBytes(10)
    .toString("hex")
    .replace(/.{5}(?!$)/g, "$&-");

export const sha256 = (text: string): string => createHash("sha256").update(text).digest("base64url");

/** Takes the same time wherever the two differ. */
export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
