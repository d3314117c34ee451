const randomDigit = (mask: number, base = 0) =>
  (base + (Number(crypto.getRandomValues(new Uint8Array(1))[0]) & mask)).toString(16);

/** A page served over plain HTTP has no `crypto.randomUUID`. */
export const randomUUID = (): string =>
  "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (place) =>
    place === "x" ? randomDigit(15) : randomDigit(3, 8),
  );
