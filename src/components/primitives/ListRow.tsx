import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleColor?: TextColor;
  /** `rowTitle` for a subscription or an event, `rowLabel` for a setting or an option. */
  titleVariant?: 'rowTitle' | 'rowLabel';
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** An amount or a current value. With large text it moves below the title. */
  value?: ReactNode;
  /** A small element that stays at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value, as far as they are strings. */
  accessibilityLabel?: string;
}

/** One row of a `Card` or a `ListGroup`. */
export function ListRow({
  title,
  titleColor,
  titleVariant = 'rowTitle',
  subtitle,
  leading,
  value,
  accessory,
  hasChevron,
  onPress,
  isDisabled,
  accessibilityLabel,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const { isIconStacked } = useTheme();
  const label =
    accessibilityLabel ??
    [title, subtitle, value].filter((part) => typeof part === 'string').join(', ');

  const body = (
    <View style={styles.body}>
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {typeof value === 'string' ? (
        <Text variant="detail" color="muted">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
  const trailing = (
    <>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  const content =
    isIconStacked && leading ? (
      <View style={styles.column}>
        <View style={styles.line}>
          {leading}
          <View style={styles.spacer} />
          {trailing}
        </View>
        <View style={styles.line}>{body}</View>
      </View>
    ) : (
      <>
        {leading}
        {body}
        {trailing}
      </>
    );

  if (!onPress) {
    return (
      <View style={styles.row} accessible={accessory === undefined} aria-label={accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createUseStyles(({ isStacked }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  column: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spacer: { flex: 1 },
  body: isStacked
    ? { flex: 1, alignItems: 'flex-start', gap: spacing.xs }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: isStacked ? { alignSelf: 'stretch', gap: 2 } : { flex: 1, gap: 2 },
}));
