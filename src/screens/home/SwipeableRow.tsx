import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '../../components/primitives/Card';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { ListRow, type ListRowProps } from '../../components/primitives/ListRow';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { createUseStyles } from '../../theme/createUseStyles';
import { radius, spacing } from '../../theme/tokens';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  name: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  run: () => void;
}

interface SwipeableRowProps extends ListRowProps {
  /** Revealed by a swipe to the left, and offered to screen readers as accessibility actions. */
  actions: SwipeAction[];
  onPress: () => void;
}

export function SwipeableRow({ actions, onPress, ...rowProps }: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function renderAction({ name, label, icon, isDestructive, run }: SwipeAction) {
    return (
      <Pressable
        key={name}
        label={label}
        style={[styles.action, isDestructive && styles.destructive]}
        onPress={() => {
          swipeableRef.current?.close();
          run();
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
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isSwiped && actions.map(renderAction)}
        </View>
      )}
    >
      <Card isPadded={false}>
        <ListRow
          {...rowProps}
          // The release that ends a swipe also counts as a press.
          onPress={() => {
            if (!isSwiped) {
              onPress();
            }
          }}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
        />
      </Card>
    </Swipeable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { marginBottom: spacing.sm, borderRadius: radius.card },
  actions: { flexDirection: 'row', gap: spacing.xs + 2, paddingLeft: spacing.xs + 2 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
    backgroundColor: colors.primaryFill,
  },
  destructive: { backgroundColor: colors.dangerFill },
}));
