import { Component } from 'react';

import Interruption from './Interruption.js';

class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Interruption reason="crash" onContinue={() => this.setState({ hasFailed: false })} />;
  }
}

export default ErrorBoundary;
