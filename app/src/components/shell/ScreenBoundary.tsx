import { Component, type ReactNode } from 'react';
import { ScreenFailure } from './ScreenFailure';

/** A screen that throws leaves the rest of the app usable. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? <ScreenFailure onRetry={() => this.setState({ failed: false })} /> : this.props.children;
  }
}
