import {Component} from 'react';
import FailureScreen from './FailureScreen';

class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return (
        <FailureScreen
          kind="crash"
          onRetry={() => this.setState({hasError: false})}
        />
      );
    }
    return this.props.children;
  }
}

export default ErrorBoundary;
