import { useEffect, useRef, useState } from "react";

import { connectedSocket } from "@/lib/live";

import { useLiveEvent } from "./useLive";

const REPEAT_MS = 2_000;
/** Longer than two repeats, so that one late event does not make the notice blink. */
const SHOWN_MS = 5_000;

/** True from an agent's keystroke until their message arrives or they pause. */
export function useAgentIsTyping(): boolean {
  const [lastEvent, setLastEvent] = useState<object | null>(null);
  useLiveEvent("agent:typing", setLastEvent);
  useLiveEvent("message:new", ({ senderRole }) => {
    if (senderRole === "agent") setLastEvent(null);
  });
  useEffect(() => {
    if (!lastEvent) return;
    const timer = setTimeout(() => setLastEvent(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [lastEvent]);
  return lastEvent !== null;
}

/** A function for an agent's every keystroke, which tells the customer every two seconds at most. */
export function useTypingSignal(conversationId: string) {
  const signalledAt = useRef(0);
  return () => {
    if (Date.now() - signalledAt.current < REPEAT_MS) return;
    signalledAt.current = Date.now();
    connectedSocket()?.emit("agent:typing", { conversationId });
  };
}
