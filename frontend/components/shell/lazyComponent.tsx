import { type ComponentType, useEffect } from "react";
import { create } from "zustand";

import { useOnline } from "@/hooks/useOnline";
import { reportError } from "@/lib/crashReports";

import { ConnectionRequired } from "./ConnectionRequired";
import { Starting } from "./Starting";

/**
 * A component whose code is fetched when first needed. Unlike `React.lazy`, it tries again after a failed
 * download, and once preloaded it renders at once, without Suspense's 300 ms pause.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Failure: ComponentType<{ onRetry: () => void }> = ConnectionRequired,
) {
  const useDownload = create<{ Loaded?: ComponentType<Props>; failed?: boolean }>(() => ({}));

  function preload() {
    if (useDownload.getState().Loaded) return;
    useDownload.setState({ failed: false });
    load().then(
      (Loaded) => useDownload.setState({ Loaded }),
      (error: unknown) => {
        reportError(error);
        useDownload.setState({ failed: true });
      },
    );
  }

  function Lazy(props: Props) {
    const { Loaded, failed } = useDownload();
    const online = useOnline();
    useEffect(() => preload(), [online]);

    if (Loaded) return <Loaded {...props} />;
    return failed ? <Failure onRetry={preload} /> : <Starting />;
  }

  return Object.assign(Lazy, { preload });
}
