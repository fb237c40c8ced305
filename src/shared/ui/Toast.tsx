import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import type { Action } from './action';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from './use-keyboard-height';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Points above the bottom inset or the keyboard. Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

type ToastContent = { message: string; action?: Action };

/** Replaces the visible toast. */
export type ShowToast = (message: string, action?: Action) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());

  const showToast = useCallback<ShowToast>((message, action) => {
    setContent({ message, action });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (content === null) return;
    const timeout = setTimeout(() => setContent(null), content.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={showToast}>
      {children}
      {content && (
        <ToastLayer>
          <Toast {...content} bottom={bottomInset + BOTTOM_OFFSET} onDismiss={() => setContent(null)} />
        </ToastLayer>
      )}
    </ToastContext>
  );
}

/** An iOS modal screen covers the root view, so there the toast attaches to the window. */
function ToastLayer({ children }: { children: ReactElement }): ReactElement {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

type ToastProps = ToastContent & { bottom: number; onDismiss: () => void };

function Toast({ message, action, bottom, onDismiss }: ToastProps): ReactElement {
  const { background, text } = useTheme().colors.inverse;

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, !action && styles.passThrough, { bottom, backgroundColor: background }]}>
      <Text style={[styles.message, { color: text }]}>{message}</Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text weight="bold" style={{ color: text }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { maxWidth: '45%', justifyContent: 'center', paddingRight: spacing.lg },
});
