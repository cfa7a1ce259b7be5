import { useNavigation } from '@react-navigation/native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLocalization } from '../../i18n/localization';

export function EmptyReview() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <ScrollContent isCentered>
      <EmptyState
        icon="lightbulb-on-outline"
        title={t('review.empty.title')}
        message={t('review.empty.message')}
      >
        <Button
          label={t('review.empty.add')}
          icon="plus"
          onPress={() => navigation.navigate('AddService')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
