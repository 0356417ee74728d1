import { Component } from 'react';

import EmptyState from './EmptyState';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.props.logger.logError(`render failed${componentStack}`, error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="car-wrench"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
