import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Empty } from '@/components/ui/states';
import { refetchIdle } from '@/services/query-client';
import { goTo } from '@/utils/navigate';
import type { ScreenKind } from './header';
import { Screen } from './screen';

interface Props {
  children: ReactNode;
  kind?: ScreenKind;
  /** For work that has no screen of its own, and for parts that a screen can do without. */
  silent?: boolean;
}

/** Keeps a crash to the screen it happened in, so that the credential is always within reach. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  /** What crashed the screen may be a saved reply, which it would draw again before asking the server. */
  retry = async (): Promise<void> => {
    await refetchIdle();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    if (this.props.silent) return null;
    return (
      <Screen kind={this.props.kind} title="Something went wrong">
        <Empty
          icon="bug-outline"
          title="This screen could not be shown"
          message="Nothing that was saved is lost."
          action={{ label: 'Try again', onPress: this.retry }}
        />
        <Button large icon="qr-code" label="My credential" onPress={() => goTo('/credential')} />
      </Screen>
    );
  }
}
