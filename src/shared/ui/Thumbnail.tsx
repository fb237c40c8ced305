import { type ReactElement, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

/** A decorative square that fills its parent's width. An unreadable image leaves an icon. */
export function Thumbnail({ uri, style }: { uri: string; style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.border }, style]}>
      {failedUri === uri ? (
        <Icon name="image" color="secondary" />
      ) : (
        // "resize" makes Android decode the file at the size of the view.
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
});
