import { type ReactNode, useDeferredValue } from 'react';

/** Mounts and updates `children` at low priority, after the rest of the screen. For content at the end of a screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
