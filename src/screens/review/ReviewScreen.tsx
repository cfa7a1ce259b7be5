import { useNavigation } from '@react-navigation/native';

import { TabScreen } from '../../components/layout/TabScreen';
import { Chip } from '../../components/primitives/Chip';
import { IconButton } from '../../components/primitives/IconButton';
import { useLocalization } from '../../i18n/localization';
import { selectListedSubscriptions } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';
import { ApplyBar } from './ApplyBar';
import { EmptyReview } from './EmptyReview';
import { ReviewList } from './ReviewList';
import { SelectionContext } from './selectionContext';
import { useReviewSelection } from './useReviewSelection';

export function ReviewScreen() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const reviewSelection = useReviewSelection();
  const { changeCount, projection, applySelection } = reviewSelection;
  const hasSubscriptions = useAppStore((state) => selectListedSubscriptions(state).length > 0);
  const { isStacked } = useTheme();
  const budgetButtonProps = {
    label: t('review.budget'),
    icon: 'scale-balance',
    onPress: () => navigation.navigate('Budget'),
  } as const;

  return (
    <TabScreen
      title={t('app.tabs.Review')}
      actions={isStacked ? <IconButton {...budgetButtonProps} /> : <Chip {...budgetButtonProps} />}
      dock={
        changeCount > 0 && (
          <ApplyBar changeCount={changeCount} projection={projection} onApply={applySelection} />
        )
      }
    >
      <SelectionContext value={reviewSelection}>
        {hasSubscriptions ? <ReviewList /> : <EmptyReview />}
      </SelectionContext>
    </TabScreen>
  );
}
