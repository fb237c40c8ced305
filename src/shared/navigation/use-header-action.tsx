import { useEffect, useLayoutEffect, useRef } from 'react';

import type { Action } from '../ui/action';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useRootNavigation } from './routes';

/** Puts an icon button at the end of the screen's header. `onPress` may change on every render. */
export function useHeaderAction({ icon, label, onPress }: Action & { icon: IconName }): void {
  const navigation = useRootNavigation();
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <IconButton icon={icon} color="accent" label={label} onPress={() => onPressRef.current()} />,
    });
  }, [navigation, icon, label]);
}
