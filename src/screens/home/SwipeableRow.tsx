import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Icon, type IconName } from '../../components/primitives/Icon';
import { ListRow, type ListRowProps } from '../../components/primitives/ListRow';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { createUseStyles } from '../../theme/createUseStyles';
import { ANIMATION_DURATION_MS, radius, spacing } from '../../theme/tokens';
import { useSwipeGesture } from './useSwipeGesture';

const ACTION_WIDTH = 66;
const ACTION_GAP = 6;
const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const EXITING = FadeOut.duration(ANIMATION_DURATION_MS);

export interface SwipeAction {
  name: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface SwipeableRowProps extends ListRowProps {
  /** Revealed by a swipe to the left, and offered to screen readers as accessibility actions. */
  actions: SwipeAction[];
  onPress: () => void;
}

export function SwipeableRow({ actions, onPress, ...rowProps }: SwipeableRowProps) {
  const styles = useStyles();
  const { gesture, slideStyle, isSwiped, closeRow } = useSwipeGesture(
    actions.length * (ACTION_WIDTH + ACTION_GAP),
  );

  function renderAction({ name, label, icon, isDestructive, onSelect }: SwipeAction) {
    return (
      <Pressable
        key={name}
        label={label}
        style={[styles.action, isDestructive && styles.destructive]}
        onPress={() => {
          closeRow();
          onSelect();
        }}
      >
        <Icon name={icon} size={22} color="onFill" />
        <Text variant="gridCaption" color="onFill">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.container}>
      {isSwiped && <View style={styles.actions}>{actions.map(renderAction)}</View>}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View entering={ENTERING} exiting={EXITING} style={[styles.card, slideStyle]}>
          <ListRow
            {...rowProps}
            onPress={onPress}
            isDisabled={isSwiped}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
            }
          />
          {/* A tap on the open row closes it. */}
          {isSwiped && (
            <NativePressable
              aria-hidden
              tabIndex={-1}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { marginBottom: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: ACTION_GAP,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
    backgroundColor: colors.primaryFill,
  },
  destructive: { backgroundColor: colors.dangerFill },
}));
