import { Component, type ReactNode } from 'react';

import { useLocalization } from '../../i18n/localization';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocalization();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <ScrollContent isCentered>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('app.crashTitle')}
          message={t('app.crashMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Replaces its children after a render error. A retry mounts them again from their initial state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
