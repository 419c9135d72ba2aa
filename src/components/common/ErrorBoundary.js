import { Component } from 'react';

import { FailureScreen } from './FailureScreen';

/** Reports a render error, and offers to mount the screens again. The store is not affected. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your plans are safe. Restart Thenly to carry on."
        actionLabel="Restart"
        onAction={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
