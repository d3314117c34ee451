import type { PointerEvent, TouchEvent } from "react";

/** A touch that turned into a drag has its pointer cancelled, and never comes up. */
let liftedFrom: EventTarget | null = null;

/**
 * A browser follows a tap with made-up mouse events, a move of the focus and only then the click. This acts
 * in their place, which is quicker and leaves the keyboard open. Mice, keys and screen readers still click.
 */
export const pressOnLift = (press: () => void): object => ({
  onPointerDown: () => (liftedFrom = null),
  onPointerUp: (event: PointerEvent) => (liftedFrom = event.currentTarget),
  onTouchEnd(event: TouchEvent) {
    // A touch that only stops a scroll cannot be cancelled.
    if (liftedFrom !== event.currentTarget || !event.cancelable) return;
    event.preventDefault();
    press();
  },
});
