import { type InitialState, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useRestoreOffer } from '../features/backups/use-restore-offer';
import type { RootStackParamList } from '../shared/navigation/routes';
import { navigationThemes } from '../shared/theme/navigation-theme';
import { useTheme } from '../shared/theme/ThemeProvider';
import { useAccountState } from '../state/context';
import { RootStack } from './RootStack';
import { type DeepLinkStore, useDeepLinks } from './use-deep-links';
import { useLiveUpdates } from './use-live-updates';

const SETUP_STATE: InitialState = { routes: [{ name: 'Tabs' }, { name: 'ScheduleSetup' }] };

export function SignedInNavigator({ deepLinkStore }: { deepLinkStore: DeepLinkStore }): ReactElement {
  const { colorScheme } = useTheme();
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(deepLinkStore, navigationRef, isReady);
  useRestoreOffer(navigationRef, isReady);
  useLiveUpdates();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationThemes[colorScheme]}
      initialState={hasSchedule ? undefined : SETUP_STATE}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
