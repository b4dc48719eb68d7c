import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

type State = { hasError: boolean };

/** Retry remounts the screens. The store lives above this boundary and keeps its state. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
