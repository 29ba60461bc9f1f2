import { Component, type PropsWithChildren } from 'react';

/** Keeps a failure to load or start Skia from taking the camera down with it. */
export class SkiaBoundary extends Component<PropsWithChildren<{ onFailure(): void }>> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch() {
    this.props.onFailure();
  }

  render() {
    return this.state.failed ? null : this.props.children;
  }
}
