import type { KeyboardEvent } from "react";

/** react-native-web answers Space on buttons only, but switches and radios must take it too. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});

/** A region with nothing to focus inside can be scrolled by keys only if it takes focus itself. */
export const keyboardScrollable: object = { tabIndex: 0 };
