import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Platform } from '../../src/platform/platform';
import { PlatformContext } from '../../src/platform/platform-context';
import { initializeI18n } from '../../src/shared/i18n/i18n';
import { ConfirmProvider } from '../../src/shared/ui/ConfirmDialog';
import { ToastProvider } from '../../src/shared/ui/Toast';
import { createFakePlatform } from '../fakes/create-fake-platform';

/** Renders `element` in English, inside the providers that shared components need. */
export function renderComponent(element: ReactElement, platformOverrides: Partial<Platform> = {}) {
  initializeI18n('en');
  return renderAsync(
    <PlatformContext value={{ ...createFakePlatform(), ...platformOverrides }}>
      <ToastProvider>
        <ConfirmProvider>{element}</ConfirmProvider>
      </ToastProvider>
    </PlatformContext>,
  );
}
