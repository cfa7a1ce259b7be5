import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLocalization } from '../../i18n/localization';
import type { RootScreenProps } from '../../navigation/routes';
import { selectBudgetSubscriptions } from '../../store/selectors/budgetSelectors';
import { selectIsPlus } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { BudgetEditor } from './BudgetEditor';
import { BudgetPreview } from './BudgetPreview';

export function BudgetScreen({ navigation }: RootScreenProps<'Budget'>) {
  const { t } = useLocalization();
  const isPlus = useAppStore(selectIsPlus);
  const isEmpty = useAppStore((state) => selectBudgetSubscriptions(state).length === 0);

  if (!isPlus) {
    return <BudgetPreview />;
  }
  if (!isEmpty) {
    return <BudgetEditor />;
  }
  return (
    <Screen header={<ScreenHeader title={t('budget.title')} />}>
      <ScrollContent isCentered>
        <EmptyState
          icon="scale-balance"
          title={t('budget.empty.title')}
          message={t('budget.empty.message')}
        >
          <Button
            label={t('app.addSubscription')}
            onPress={() => navigation.navigate('AddService')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
