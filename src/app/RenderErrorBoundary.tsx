import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './screens/RecoveryScreen';

interface RenderErrorBoundaryProps {
  /** `isRecovering` is true after an error, when the screen that failed must not be opened again. */
  renderContent: (isRecovering: boolean) => ReactNode;
}

interface RenderErrorBoundaryState {
  errorMessage?: string;
  isRecovering: boolean;
}

/** The store and the services are above this boundary, so a rendering error loses no saved or queued data. */
export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, RenderErrorBoundaryState> {
  override state: RenderErrorBoundaryState = { isRecovering: false };

  static getDerivedStateFromError(error: unknown): RenderErrorBoundaryState {
    return { errorMessage: String(error), isRecovering: true };
  }

  override render(): ReactNode {
    const { errorMessage, isRecovering } = this.state;
    if (errorMessage === undefined) return this.props.renderContent(isRecovering);
    return (
      <RecoveryScreen
        errorMessage={errorMessage}
        onRecover={() => this.setState({ errorMessage: undefined })}
      />
    );
  }
}
