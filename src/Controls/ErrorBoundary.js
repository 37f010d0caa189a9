import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Catches render errors. Its button remounts `children` in their initial state. */
class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  handleReset = () => this.setState({ error: null });

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }

    return (
      <Screen title="Splicebook">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This screen stopped working"
          hint={`Your saved work is still on this phone. (${error.message})`}
        >
          <Button label="Back to reports" onPress={this.handleReset} />
        </EmptyState>
      </Screen>
    );
  }
}

export default ErrorBoundary;
