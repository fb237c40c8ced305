import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { SurfaceContext } from './surface';
import { Text } from './Text';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolves to true on confirmation, and to false on cancellation or when another request replaces this one. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function settleRequest(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <ConfirmDialog {...options} onConfirm={() => settleRequest(true)} onCancel={() => settleRequest(false)} />
      )}
    </ConfirmContext>
  );
}

type ConfirmDialogProps = ConfirmOptions & { onConfirm: () => void; onCancel: () => void };

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dialog = (
    <View onAccessibilityEscape={onCancel} style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <View style={[styles.dialog, { backgroundColor: colors.background.card }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <SurfaceContext value="plain">
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onCancel} />
        </SurfaceContext>
      </View>
    </View>
  );

  // On iOS the root view controller cannot present a Modal while it presents a modal screen or a sheet.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
