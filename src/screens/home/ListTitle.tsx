import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Text } from '../../components/primitives/Text';
import { TextLink } from '../../components/primitives/TextLink';
import { sortOrderSchema } from '../../domain/settings/settingsSchema';
import { useScreenSheet } from '../../flows/useScreenSheet';
import { formatInteger } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectSortOrder } from '../../store/selectors/stateSelectors';
import { selectListedSubscriptions } from '../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

/** The list's title and sort control, or a message when every subscription is cancelled. */
export function ListTitle() {
  const { t } = useLocalization();
  const { updateSettings } = useAppActions();
  const rowCount = useAppStore((state) => selectListedSubscriptions(state).length);
  const sortOrder = useAppStore(selectSortOrder);
  const [openSheet, setOpenSheet] = useScreenSheet<'sort'>();
  const sortLabel = t(`home.sortOrder.${sortOrder}`);

  if (rowCount === 0) {
    return (
      <EmptyState
        icon="leaf"
        tone="success"
        title={t('home.noneActiveTitle')}
        message={t('home.noneActiveMessage')}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section">
        {t('home.subscriptions')}{' '}
        <Text variant="rowLabel" color="muted">
          {formatInteger(rowCount)}
        </Text>
      </Text>
      <TextLink
        label={sortLabel}
        accessibilityLabel={`${t('home.sortBy')}, ${sortLabel}`}
        icon="swap-vertical"
        onPress={() => setOpenSheet('sort')}
      />
      {openSheet && (
        <ChoiceSheet
          label={t('home.sortBy')}
          options={sortOrderSchema.options}
          getOptionLabel={(option) => t(`home.sortOrder.${option}`)}
          value={sortOrder}
          onChange={(option) => updateSettings({ sortOrder: option })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
