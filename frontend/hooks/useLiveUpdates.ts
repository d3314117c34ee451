import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { recordOrderChange } from "@/lib/orderCache";
import { queryKeys } from "@/lib/queryKeys";
import { refetchAfresh } from "@/lib/refetchAfresh";

import { useLiveEvent, useLiveSocket } from "./useLive";

/** Every open app hears of a new price at the same moment, so each waits its own part of this. */
const SPREAD_MS = 10_000;
/** No event tells of what the clock alone changes: a price loaded ahead, the dates, the delivery hours. */
const HOME_CHECK_MS = 5 * 60_000;

/** Keeps a customer's cached data in step with the server. */
export function useLiveUpdates() {
  const queries = useQueryClient();
  const refetchAll = () => void queries.invalidateQueries();
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    const check = setInterval(
      () => void queries.invalidateQueries({ queryKey: queryKeys.home }),
      HOME_CHECK_MS,
    );
    return () => {
      clearInterval(check);
      clearTimeout(waiting.current);
    };
  }, [queries]);

  useLiveSocket();
  useLiveEvent("connect", refetchAll);
  useLiveEvent("account:changed", refetchAll);
  useLiveEvent("zones:changed", () => {
    waiting.current ??= setTimeout(() => {
      waiting.current = undefined;
      refetchAfresh(queries, queryKeys.home);
    }, Math.random() * SPREAD_MS);
  });
  useLiveEvent("notification:new", ({ kind }) => {
    if (kind.startsWith("invoice_")) refetchAfresh(queries, queryKeys.invoices);
  });
  useLiveEvent("order:changed", (order) => recordOrderChange(queries, order));
}
