import { PAYMENT_MINUTES } from "@gas-delivery/domain/order-status";
import dayjs from "dayjs";
import { useEffect, useState } from "react";

const TICK_MS = 5000;

/** The minutes left to pay. The server decides the expiry, so a phone whose clock disagrees shows no count. */
export function useMinutesLeft(expiresAt: string): number | undefined {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const minutes = dayjs(expiresAt).diff(now, "minute", true);
  return minutes > 0 && minutes < PAYMENT_MINUTES + 1
    ? Math.min(Math.ceil(minutes), PAYMENT_MINUTES)
    : undefined;
}
