import type { NavigationContainerRef } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createBackupsQuery } from '../../api/backups';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { selectIsInstallationEmpty } from '../../state/backup-state';
import { useAccount, useAccountState } from '../../state/context';

/**
 * Opens the offer over Schedule Setup as soon as the server lists a backup. Setup loads its own lists meanwhile, so an
 * account without backups and an offline phone wait for nothing.
 */
export function useRestoreOffer(navigation: NavigationContainerRef<RootStackParamList>, isReady: boolean): void {
  const isEmpty = useAccountState(selectIsInstallationEmpty);
  const { data } = useQuery({ ...createBackupsQuery(useAccount().api), enabled: isEmpty });
  const shouldOffer = isReady && isEmpty && data !== undefined && data.backups.length > 0;

  useEffect(() => {
    if (!shouldOffer) return;
    const routeName = navigation.getCurrentRoute()?.name;
    if (routeName !== 'Backups' && routeName !== 'BackupDetail') navigation.navigate('RestoreOffer');
  }, [navigation, shouldOffer]);
}
