import {Component} from 'react';
import CrashScreen from './CrashScreen';

/**
 * Replaces a tree that failed to render with a restart button. Editors store
 * their unsaved values on the device, so a restart offers them again.
 */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
