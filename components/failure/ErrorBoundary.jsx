import { Component } from "react";

/** Replaces `children` with `renderFallback(retry)` after they throw. React logs the error. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  handleRetry = () => this.setState({ hasFailed: false });

  render() {
    const { children, renderFallback } = this.props;
    return this.state.hasFailed ? renderFallback(this.handleRetry) : children;
  }
}
