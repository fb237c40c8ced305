import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import type { Action } from './action';
import { HeaderButton } from './HeaderButton';
import { DividerContext } from './RowContainer';
import { SurfaceContext } from './surface';
import { Text } from './Text';

/** Points that the sheet rises while the modal fades in. */
const SLIDE_DISTANCE = 120;

export type SheetProps = { isVisible: boolean; title: string; onClose: () => void };

type BottomSheetProps = SheetProps & {
  /** The confirming action in the header. */
  action?: Action & { isDisabled?: boolean };
  /** "scroll" pads and spaces its children. "fixed" does neither, and suits rows or a virtualised list. */
  variant?: 'scroll' | 'fixed';
  children: ReactNode;
};

export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Modal
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => panelProps.onClose()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  action,
  variant = 'scroll',
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        {
          backgroundColor: colors.background.card,
          paddingBottom: insets.bottom + spacing.sm,
          transform: [{ translateY }],
        },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.headerStart}>
          <HeaderButton variant="secondary" label={t(action ? 'actions.cancel' : 'actions.close')} onPress={onClose} />
        </View>
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        <View style={styles.headerEnd}>
          {action ? <HeaderButton {...action} /> : <View style={styles.headerSpacer} />}
        </View>
      </View>
      <SurfaceContext value="plain">
        <DividerContext value={false}>
          {variant === 'scroll' ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </DividerContext>
      </SurfaceContext>
    </Animated.View>
  );
}

function useSlideIn(): Animated.Value {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    const animation = Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver: true });
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? translateY.setValue(0) : animation.start(),
    );
    return () => animation.stop();
  }, [translateY]);
  return translateY;
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  headerStart: { flexGrow: 1, minWidth: 80, alignItems: 'flex-start' },
  headerEnd: { flexGrow: 1, minWidth: 80, alignItems: 'flex-end' },
  // The width of the Close button, which centres the title of a sheet without an action.
  headerSpacer: { width: 60 },
  title: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
