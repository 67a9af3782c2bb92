import { Component } from 'react';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** A way back in, where a fault while drawing would leave a blank screen. Only a class can catch. */
class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your saved products and reminders are safe."
          action={{ title: 'Try again', onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
