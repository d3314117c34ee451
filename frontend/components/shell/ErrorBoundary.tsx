import { Component, type ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { reportError } from "@/lib/crashReports";
import { i18n } from "@/lib/i18n";

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    reportError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen frame="bare">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t("errors.crashTitle")}
          message={i18n.t("errors.crashBody")}
          action={{ label: i18n.t("retry"), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
