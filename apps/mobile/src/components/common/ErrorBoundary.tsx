import { hide as hideSplashScreen } from 'expo-splash-screen';
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Column } from './Layout';
import { StateView } from './StateView';

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  return (
    <Column flex={1} style={{ backgroundColor: useTheme().colors.background }}>
      <StateView
        icon="alert-circle"
        tone="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </StateView>
    </Column>
  );
}

/** Retrying remounts `children`, which reopens local storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
