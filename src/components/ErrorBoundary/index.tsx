import {Component, type ReactNode} from 'react';

interface Props {
  /** `retry` mounts `children` again. */
  renderFallback(retry: () => void): ReactNode;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}
