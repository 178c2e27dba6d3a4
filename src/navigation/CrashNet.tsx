import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ActionButton } from '../components/common/ActionButton';
import { TroublePage } from '../screens/trouble/TroublePage';
import { reportCrash } from '../services/crashReports';

/** The error boundary: it reports a screen that failed to draw, and offers a fresh start. */
export class CrashNet extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  private readonly startAgain = (): void => {
    // A browser's address would lead straight back to the same screen.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <TroublePage
        icon="leaf-outline"
        title="Something went wrong on our side"
        message="It’s nothing you did. Your money and all that you saved are safe."
      >
        <ActionButton label="Back to the start" onPress={this.startAgain} />
      </TroublePage>
    );
  }
}
