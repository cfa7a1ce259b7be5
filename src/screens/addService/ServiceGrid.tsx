import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ServiceGridRow, splitIntoGridRows } from '../../components/subscriptions/ServiceGridRow';
import {
  type CategoryFilter,
  listServiceSections,
  type ServiceSection,
} from '../../domain/catalog/browseCatalog';
import type { CatalogService } from '../../domain/catalog/catalogSchema';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';

/** Fills the first screen of a phone. */
const INITIAL_ROW_COUNT = 6;

interface GridRow {
  /** Set on the first row of a section. */
  sectionKey: ServiceSection['key'] | null;
  services: CatalogService[];
}

function GridSectionHeader({ sectionKey }: { sectionKey: ServiceSection['key'] }) {
  const { t } = useLocalization();
  const title =
    sectionKey === 'popular' || sectionKey === 'all' || sectionKey === 'results'
      ? t(`addService.sections.${sectionKey}`)
      : t(`common.category.${sectionKey}`);
  return <SectionHeader title={title} />;
}

interface ServiceGridProps {
  query: string;
  filter: CategoryFilter;
  onSelect: (serviceId: string) => void;
  onAddManually: (name: string) => void;
}

export const ServiceGrid = memo(function ServiceGrid(props: ServiceGridProps) {
  const { query, filter, onSelect, onAddManually } = props;
  const { t } = useLocalization();
  const theme = useTheme();
  const contentStyle = useScrollContentStyle();
  const catalog = useAppStore(selectCatalog);
  const listRef = useRef<FlatList<GridRow>>(null);

  const rows = useMemo(
    () =>
      listServiceSections(catalog, query, filter).flatMap((section) =>
        splitIntoGridRows(section.services, theme).map((services, rowIndex) => ({
          sectionKey: rowIndex === 0 ? section.key : null,
          services,
        })),
      ),
    [catalog, query, filter, theme],
  );

  // A keystroke renders the first screen of results, and the rest follows at a lower priority.
  const isQueryNew = useDeferredValue(query) !== query;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <FlatList<GridRow>
      ref={listRef}
      data={isQueryNew ? rows.slice(0, INITIAL_ROW_COUNT) : rows}
      // Index keys keep the rows and their tiles mounted across queries.
      keyExtractor={(_row, rowIndex) => String(rowIndex)}
      renderItem={({ item: row }) => (
        <>
          {row.sectionKey !== null && <GridSectionHeader sectionKey={row.sectionKey} />}
          <ServiceGridRow services={row.services} onSelect={onSelect} />
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('addService.noResultsTitle')}
          message={t('addService.noResultsMessage', { query })}
        >
          <Button label={t('addService.addManually')} onPress={() => onAddManually(query)} />
        </EmptyState>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={contentStyle}
    />
  );
});
