import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback: (onRetry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
