import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface Props extends PropsWithChildren {
  renderFallback: (resetError: () => void) => ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}
