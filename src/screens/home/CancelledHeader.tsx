import { StyleSheet } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { formatInteger } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectCancelledSubscriptions } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { MIN_TARGET_SIZE } from '../../theme/tokens';

interface CancelledHeaderProps {
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

export function CancelledHeader({ isExpanded, onToggle }: CancelledHeaderProps) {
  const { t } = useLocalization();
  const rowCount = useAppStore((state) => selectCancelledSubscriptions(state).length);
  const label = `${t('common.state.cancelled')} ${formatInteger(rowCount)}`;
  return (
    <Pressable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onToggle(!isExpanded)}
      style={styles.header}
    >
      <Text variant="rowLabel" color="muted">
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
