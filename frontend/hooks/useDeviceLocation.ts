import { useCallback, useEffect, useRef, useState } from "react";

import { type Fix, type LocationAnswer, readLocation } from "@/lib/location";

export type LocationState = LocationAnswer | { status: "idle" | "locating" };

/** The phone's position, on request. An answer that comes after `forget` or after leaving is dropped. */
export function useDeviceLocation() {
  const [location, setLocation] = useState<LocationState>({ status: "idle" });
  const latestRequest = useRef(0);

  const locate = useCallback(async (): Promise<Fix | null> => {
    const request = ++latestRequest.current;
    setLocation({ status: "locating" });
    const answer = await readLocation();
    if (request !== latestRequest.current) return null;
    setLocation(answer);
    return answer.status === "found" ? answer : null;
  }, []);

  const forget = useCallback(() => {
    latestRequest.current++;
    setLocation({ status: "idle" });
  }, []);
  useEffect(() => forget, [forget]);

  return { location, locate, forget };
}
