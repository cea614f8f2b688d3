import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          emblems={[{ icon: CircleAlert, hue: 'coral' }]}
          title="Something went wrong"
          body="If trying again doesn’t help, check your connection and that this device has room, then reopen the app."
        >
          <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
