import { View } from 'react-native';

import { useOverlayActions } from '../../../components/overlays/overlayStore';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { ListRow } from '../../../components/primitives/ListRow';
import { ServiceLogo } from '../../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../../components/subscriptions/useDisplayNames';
import { useStartCancellation } from '../../../flows/cancellation/useStartCancellation';
import { useLocalization } from '../../../i18n/localization';
import { selectToday } from '../../../store/selectors/stateSelectors';
import { selectUnconfirmedCancellations } from '../../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../../store/useAppStore';
import { createUseStyles } from '../../../theme/createUseStyles';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';

/** Asks whether a cancellation whose date has come was carried out, one at a time. */
export function UnconfirmedCancellationNotice() {
  const { t, formatNearDate } = useLocalization();
  const styles = useStyles();
  const { getName } = useDisplayNames();
  const { confirmCancellation, withdrawCancellation } = useAppActions();
  const { showToast } = useOverlayActions();
  const startCancellation = useStartCancellation();
  const today = useAppStore(selectToday);
  const subscription = useAppStore((state) => selectUnconfirmedCancellations(state)[0]);

  if (!subscription) {
    return null;
  }
  const { id, cancelDate } = subscription;
  const name = getName(subscription);

  function answerNotYet() {
    if (withdrawCancellation(id)) {
      showToast({
        message: t('home.notices.withdrawn', { name }),
        action: { label: t('home.notices.cancelNow'), onPress: () => startCancellation(id) },
      });
    }
  }

  return (
    <Card variant="warning" isPadded={false}>
      <ListRow
        leading={<ServiceLogo source={subscription} size={36} />}
        title={t('home.notices.confirmTitle', { name })}
        titleVariant="rowLabel"
        subtitle={t('home.notices.confirmMessage', {
          date: formatNearDate(cancelDate ?? today, today),
        })}
      />
      <View style={styles.buttons}>
        <Button
          label={t('home.notices.confirmNotYet')}
          variant="secondary"
          onPress={answerNotYet}
          style={styles.button}
        />
        <Button
          label={t('home.notices.confirmYes')}
          onPress={() => confirmCancellation(id)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createUseStyles(({ isStacked }) => ({
  buttons: {
    flexDirection: isStacked ? 'column' : 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  button: { flexGrow: 1, minHeight: MIN_TARGET_SIZE },
}));
