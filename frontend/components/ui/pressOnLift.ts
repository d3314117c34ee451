/** Phones act as the finger lifts already; see the web twin. */
export const pressOnLift = (_press: () => void): object => ({});
