import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { CONTENT_COLUMN } from '../components/layout/contentColumn';
import { getTabBarOffset, TAB_BAR_HEIGHT } from '../components/layout/tabBarLayout';
import { Icon } from '../components/primitives/Icon';
import { Pressable } from '../components/primitives/Pressable';
import { useLocalization } from '../i18n/localization';
import { selectSuggestionCount } from '../store/selectors/suggestionSelectors';
import { useAppStore } from '../store/useAppStore';
import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/tokens';
import type { TabName } from './routes';
import { TabBarItem } from './TabBarItem';

const ADD_BUTTON_SIZE = 52;

/** The floating bar: two tabs on each side of the add button. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const suggestionCount = useAppStore(selectSuggestionCount);

  const tabs = state.routes.map((route, index) => (
    <TabBarItem
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      suggestionCount={route.name === 'Review' ? suggestionCount : 0}
      onPress={() => {
        // Lists listen to this event to scroll to the top.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));

  return (
    <View style={[styles.container, { bottom: getTabBarOffset(insets.bottom) }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.slice(0, 2)}
        <Pressable
          label={t('app.addSubscription')}
          onPress={() => navigation.navigate('AddService')}
          style={styles.addButton}
        >
          <Icon name="plus" size={28} color="onFill" />
        </Pressable>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { ...CONTENT_COLUMN, position: 'absolute', paddingHorizontal: spacing.lg },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 18px ${colors.shadow}`,
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 6px 14px ${colors.primaryGlow}`,
  },
}));
