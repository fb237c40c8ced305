import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { PullToRefresh } from './PullToRefresh';
import { type Surface, SurfaceContext } from './surface';

type ScreenProps = {
  children: ReactNode;
  /** "scroll" pads and spaces its children. "fixed" does neither, and suits a virtualised list or a grid. */
  variant?: 'scroll' | 'fixed';
  background?: Surface;
  /** For a screen without a navigation header. */
  hasTopInset?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh on a scrolling screen. Must not reject. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  variant = 'scroll',
  background = 'grouped',
  hasTopInset = false,
  footer,
  onRefresh,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [height, setHeight] = useState(windowHeight);

  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  // Derived from the bottom edge, because the header height omits the gap above an iOS modal screen.
  const distanceFromWindowTop = windowHeight - tabBarHeight - height;
  const padding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <SurfaceContext value={background}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={distanceFromWindowTop - bottomInset}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.fill, { backgroundColor: colors.background[background === 'grouped' ? 'grouped' : 'screen'] }]}
      >
        <View style={[styles.fill, padding]}>
          {variant === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[screenStyles.listContent, styles[background], contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer ? <View style={[styles.footer, { borderTopColor: colors.border }]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
}

export const screenStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a virtualised list inside a fixed Screen. */
  listContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grouped: { gap: spacing.md },
  plain: { gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
