import { Component, type ReactNode } from "react";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Remounts `children` on request. The store is above it, so unsaved data stays in memory. */
export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still here."
      >
        <Button label="Back to Today" onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
