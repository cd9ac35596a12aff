import { Component, type PropsWithChildren } from 'react';
import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/services/query-client';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

/** A way out of a screen that fails to draw, in place of a blank page. */
export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  // Cached replies are the likeliest cause that trying again would not cure.
  startOver = () => {
    queryClient.clear();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState picture="failed" message={i18n.t('unexpectedError')}>
          <Button label={i18n.t('retry')} onPress={this.startOver} />
        </EmptyState>
      </Screen>
    );
  }
}
