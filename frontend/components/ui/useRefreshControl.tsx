import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "@/constants/colors";
import { useOnline } from "@/hooks/useOnline";

/** Pull to refresh that spins only for the user's own pull, and not while the request waits for a connection. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setPulled(true);
    await Promise.allSettled([onRefresh()]);
    setPulled(false);
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
}
