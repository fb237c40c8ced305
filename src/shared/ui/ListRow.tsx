import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { RowChevron } from './RowChevron';
import { RowContainer } from './RowContainer';
import { Text } from './Text';

/** The share of the row that a title with a subtitle keeps beside a value, at the default font scale. */
const LABELS_WIDTH_PERCENT = 50;

export type ListRowProps = Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'style' | 'testID'> & {
  title: string;
  subtitle?: string;
  /** It moves under the labels when it does not fit beside them. */
  value?: string | ReactElement;
  /** "strong" is for amounts. */
  valueVariant?: 'default' | 'strong';
  variant?: 'default' | 'strong' | 'accent' | 'danger';
  icon?: IconName;
  leading?: ReactNode;
  /** Small static content that stays at the end of the row, such as a check mark. */
  trailing?: ReactNode;
  /** A separate control, such as a Switch. It stays outside the row's own press target. */
  control?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a default or strong row with `onPress` and no `control`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  titleLineCount?: number;
};

export function ListRow({ control, style, ...rowProps }: ListRowProps): ReactElement {
  if (!control) return <ListRowBody {...rowProps} style={style} />;
  return (
    <RowContainer style={[styles.controlRow, style]}>
      <ListRowBody hasChevron={false} {...rowProps} style={styles.bodyBesideControl} />
      {control}
    </RowContainer>
  );
}

function ListRowBody({
  title,
  subtitle,
  value,
  valueVariant = 'default',
  variant = 'default',
  icon,
  leading,
  trailing,
  hasChevron,
  titleLineCount,
  ...containerProps
}: Omit<ListRowProps, 'control'>): ReactElement {
  const titleColor = variant === 'accent' || variant === 'danger' ? variant : 'primary';
  const isChevronVisible = hasChevron ?? (containerProps.onPress !== undefined && titleColor === 'primary');
  const { fontScale } = useWindowDimensions();
  return (
    <RowContainer {...containerProps}>
      {icon && <Icon name={icon} size={22} color={variant === 'danger' ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.content}>
        <View style={[styles.labels, subtitle ? { flexBasis: `${LABELS_WIDTH_PERCENT * fontScale}%` } : null]}>
          <Text
            color={titleColor}
            weight={variant === 'strong' ? 'semibold' : 'regular'}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {typeof value === 'string' ? <RowValue text={value} isStrong={valueVariant === 'strong'} /> : value}
      </View>
      {trailing}
      {isChevronVisible && <RowChevron />}
    </RowContainer>
  );
}

function RowValue({ text, isStrong }: { text: string; isStrong: boolean }): ReactElement | null {
  return text === '' ? null : (
    <Text
      isTabular
      color={isStrong ? 'primary' : 'secondary'}
      weight={isStrong ? 'semibold' : 'regular'}
      style={styles.value}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  controlRow: { gap: 0, paddingLeft: 0, paddingVertical: 0 },
  bodyBesideControl: { flex: 1, paddingRight: spacing.sm },
});
