import { useNavigation } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { listBudgetPresets } from '../../domain/budget/listBudgetPresets';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import {
  selectBudgetSubscriptions,
  selectBudgetTotal,
} from '../../store/selectors/budgetSelectors';
import { useAppStore } from '../../store/useAppStore';
import { listBudgetEntries } from './budgetRows';
import { useBudgetResult } from './useBudgetResult';

const OUTCOMES = [
  { section: 'stays', icon: 'check', tone: 'success' },
  { section: 'switches', icon: 'arrow-down', tone: 'primary' },
  { section: 'dropped', icon: 'content-cut', tone: 'danger' },
] as const;

/** Shows a free user what a rebuild would do to their own list. */
export function BudgetPreview() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const subscriptions = useAppStore(selectBudgetSubscriptions);
  const [, budgetYen = null] = listBudgetPresets(useAppStore(selectBudgetTotal));
  const result = useBudgetResult(budgetYen);
  const entries = listBudgetEntries(subscriptions, result);

  return (
    <Screen
      header={<ScreenHeader title={t('budget.title')} />}
      footer={
        <Button
          label={t('budget.locked.unlock')}
          onPress={() => navigation.navigate('Paywall', { feature: 'budget' })}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon="scale-balance"
          title={t('budget.locked.title')}
          message={t('budget.locked.message')}
        />
        {budgetYen !== null && result?.kind === 'withinBudget' && (
          <Section title={t('budget.locked.example', { amount: formatYen(budgetYen) })}>
            <ListGroup>
              {OUTCOMES.map(({ section, icon, tone }) => (
                <ListRow
                  key={section}
                  leading={<IconBadge name={icon} tone={tone} />}
                  title={t(`budget.section.${section}`)}
                  titleVariant="rowLabel"
                  value={t('budget.locked.subscriptionCount', {
                    count: entries.filter((entry) => entry.section === section).length,
                  })}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
