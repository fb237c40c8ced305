import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext } from '../platform/platform-context';
import { reportError } from '../services/report-error';
import { ConfirmProvider } from '../shared/ui/ConfirmDialog';
import { Screen } from '../shared/ui/Screen';
import { ToastProvider } from '../shared/ui/Toast';
import { AccountContext, RuntimeContext, useRuntime, useSession } from '../state/context';
import type { AppRuntime } from '../state/runtime';
import { restoreSession } from '../state/session-actions';
import { AppThemeProvider } from './AppThemeProvider';
import { FailureScreen } from './screens/FailureScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useDeepLinkStore } from './use-deep-links';
import { useLifecycleSync } from './use-lifecycle-sync';

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <PlatformContext value={runtime.platform}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <AppThemeProvider>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />}
              >
                <ToastProvider>
                  <ConfirmProvider>
                    <SessionContent />
                  </ConfirmProvider>
                </ToastProvider>
              </ErrorBoundary>
            </AppThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PlatformContext>
    </RuntimeContext>
  );
}

function SessionContent(): ReactElement {
  const runtime = useRuntime();
  const session = useSession();
  const deepLinkStore = useDeepLinkStore();
  useLifecycleSync();

  switch (session.status) {
    case 'loading':
      return <Screen background="plain">{null}</Screen>;
    case 'failed':
      return <FailureScreen onRetry={() => void restoreSession(runtime).catch(reportError)} />;
    case 'signed-out':
    case 'expired':
      return <SignedOutNavigator />;
    case 'signed-in':
      return (
        <AccountContext key={session.account.dataDirectory} value={session.account}>
          <QueryClientProvider client={session.account.queryClient}>
            <SignedInNavigator deepLinkStore={deepLinkStore} />
          </QueryClientProvider>
        </AccountContext>
      );
  }
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
