import { Component, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { DockIllustration } from "../ui/DockIllustration";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      centered
      footer={<Button label={t("common.tryAgain")} onPress={onRetry} />}
    >
      <EmptyState
        illustration={<DockIllustration tone="neutral" size={180} />}
        title={t("common.renderError.title")}
        message={t("common.renderError.message")}
      />
    </Screen>
  );
}

/** Replaces a subtree that failed to render, and remounts it on request. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
