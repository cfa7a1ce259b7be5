import { memo } from 'react';
import { View } from 'react-native';

import type { CatalogService } from '../../domain/catalog/catalogSchema';
import { getLocalizedName } from '../../domain/subscriptions/displayNames';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import type { Theme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { CatalogLogo } from './CatalogLogo';
import { preventWordBreaks } from './preventWordBreaks';

const MIN_COLUMN_WIDTH = 84;

function getColumnCount({ contentWidth, fontScale }: Theme): number {
  return Math.max(2, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
}

/** Splits `services` into the rows of a logo grid that fits the window and the text size. */
export function splitIntoGridRows(services: CatalogService[], theme: Theme): CatalogService[][] {
  const columnCount = getColumnCount(theme);
  return Array.from({ length: Math.ceil(services.length / columnCount) }, (_, rowIndex) =>
    services.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

interface ServiceTileProps {
  service: CatalogService;
  onSelect: (serviceId: string) => void;
}

const ServiceTile = memo(function ServiceTile({ service, onSelect }: ServiceTileProps) {
  const { language } = useLocalization();
  const styles = useStyles();
  const name = getLocalizedName(service, language);
  return (
    <Pressable label={name} onPress={() => onSelect(service.id)} style={styles.tile}>
      <CatalogLogo service={service} size={60} />
      <Text variant="caption" isCentered style={styles.name}>
        {preventWordBreaks(name)}
      </Text>
    </Pressable>
  );
});

interface ServiceGridRowProps extends Pick<ServiceTileProps, 'onSelect'> {
  services: CatalogService[];
}

export function ServiceGridRow({ services, onSelect }: ServiceGridRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {services.map((service, columnIndex) => (
        <ServiceTile key={columnIndex} service={service} onSelect={onSelect} />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((theme) => ({
  row: { flexDirection: 'row' },
  tile: {
    width: theme.contentWidth / getColumnCount(theme),
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 1,
    paddingBottom: spacing.md,
  },
  name: { alignSelf: 'stretch', fontWeight: '500' },
}));
