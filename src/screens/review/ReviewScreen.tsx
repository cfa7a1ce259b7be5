import { useNavigation } from '@react-navigation/native';

import { TabScreen } from '../../components/layout/TabScreen';
import { Chip } from '../../components/primitives/Chip';
import { useLocalization } from '../../i18n/localization';
import { ApplyBar } from './ApplyBar';
import { ReviewList } from './ReviewList';
import { SelectionContext } from './selectionContext';
import { useReviewSelection } from './useReviewSelection';

export function ReviewScreen() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const reviewSelection = useReviewSelection();
  const { changeCount, projection, applySelection } = reviewSelection;

  return (
    <TabScreen
      title={t('app.tabs.Review')}
      actions={
        <Chip
          label={t('review.budget')}
          icon="scale-balance"
          onPress={() => navigation.navigate('Budget')}
        />
      }
      dock={
        changeCount > 0 && (
          <ApplyBar changeCount={changeCount} projection={projection} onApply={applySelection} />
        )
      }
    >
      <SelectionContext value={reviewSelection}>
        <ReviewList />
      </SelectionContext>
    </TabScreen>
  );
}
