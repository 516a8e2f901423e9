import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Empty } from '@/components/ui/states';
import { goTo } from '@/utils/navigate';
import { Screen } from './screen';

interface Props {
  children: ReactNode;
  /** For work that has no screen of its own. */
  silent?: boolean;
}

/** Keeps a crash to the screen it happened in, so that the credential is always within reach. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    if (this.props.silent) return null;
    return (
      <Screen title="Something went wrong">
        <Empty
          icon="bug-outline"
          title="This screen could not be shown"
          message="Nothing that was saved is lost."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
        <Button large icon="qr-code" label="My credential" onPress={() => goTo('/credential')} />
      </Screen>
    );
  }
}
