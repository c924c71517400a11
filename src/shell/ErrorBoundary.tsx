import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { type FailureKind, FailureScreen } from '@/screens/FailureScreen';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { DatabaseOpenError } from './DatabaseOpenError';

interface ErrorBoundaryState {
  failureKind: FailureKind | null;
}

/** A retry mounts `children` anew, which reopens the database and starts without a parent session. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failureKind: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failureKind: error instanceof DatabaseOpenError ? 'database' : 'render' };
  }

  override render(): ReactNode {
    const { failureKind } = this.state;
    if (failureKind === null) {
      return this.props.children;
    }
    return (
      <ThemeProvider appearance="system">
        <FailureScreen kind={failureKind} onRetry={() => this.setState({ failureKind: null })} />
      </ThemeProvider>
    );
  }
}
