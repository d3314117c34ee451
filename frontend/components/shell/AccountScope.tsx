import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";

import type { AccountStorage } from "@/lib/accountStorage";
import { i18n } from "@/lib/i18n";
import { createQueryCache } from "@/lib/queryClient";
import { answerDialog } from "@/lib/stores/dialog";
import { useSessionStore } from "@/lib/stores/session";

/** Gives each account its own query client and a fresh tree, so that nothing can reach the next one. */
export function AccountScope({ children }: { children: ReactNode }) {
  const storage = useSessionStore((state) => state.storage);
  const accountId = useSessionStore((state) => state.session?.accountId);
  return (
    storage && (
      <Queries key={accountId} storage={storage}>
        {children}
      </Queries>
    )
  );
}

function Queries({ storage, children }: { storage: AccountStorage; children: ReactNode }) {
  const [cache] = useState(() => createQueryCache(storage));

  useEffect(() => {
    // The server words some replies in the request's language.
    const refetch = () => void cache.client.invalidateQueries();
    i18n.on("languageChanged", refetch);
    return () => {
      i18n.off("languageChanged", refetch);
      answerDialog(false);
    };
  }, [cache]);

  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
