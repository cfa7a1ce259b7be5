import { ChipGroup } from '../../components/primitives/ChipGroup';
import { type CategoryFilter, listCategoryFilters } from '../../domain/catalog/browseCatalog';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';

interface CategoryChipsProps {
  value: CategoryFilter;
  onChange: (filter: CategoryFilter) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useLocalization();
  const catalog = useAppStore(selectCatalog);
  return (
    <ChipGroup
      isScrollable
      label={t('subscriptionForm.category')}
      options={listCategoryFilters(catalog)}
      getOptionLabel={(filter) =>
        filter === 'all' ? t('addService.allCategories') : t(`common.category.${filter}`)
      }
      value={value}
      onChange={onChange}
    />
  );
}
