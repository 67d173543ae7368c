import { Component } from "react";
import FullScreenMessage from "./FullScreenMessage.js";

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        actions={[{ label: "Back to Today", onPress: () => this.setState({ hasError: false }) }]}
      />
    );
  }
}

export default ErrorBoundary;
