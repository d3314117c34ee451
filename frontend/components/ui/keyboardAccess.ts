/** Phones give their controls and scroll views keyboard access themselves; see the web twin. */
export const pressOnSpace = (_press: () => void): object => ({});

export const keyboardScrollable: object = {};
