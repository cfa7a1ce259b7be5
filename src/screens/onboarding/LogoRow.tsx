import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../components/primitives/AppMark';
import { CatalogLogo } from '../../components/subscriptions/CatalogLogo';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';

const FULL_WIDTH = 340;
const MARK_SIZE = 88;
const GAP = 12;

/** Indexes into the catalog's leading services, chosen for their distinct colours. */
const LOGOS = [
  { serviceIndex: 0, size: 44 },
  { serviceIndex: 3, size: 56 },
  { serviceIndex: 5, size: 56 },
  { serviceIndex: 4, size: 44 },
];

/** The app mark between the logos of well-known services. */
export function LogoRow() {
  const services = useAppStore((state) => state.catalog.services);
  const scale = Math.min(1, useTheme().contentWidth / FULL_WIDTH);
  const logos = LOGOS.map(({ serviceIndex, size }) => {
    const service = services[serviceIndex];
    return service && <CatalogLogo key={service.id} service={service} size={size * scale} />;
  });

  return (
    <View style={[styles.row, { gap: GAP * scale }]}>
      {logos.slice(0, 2)}
      <AppMark size={MARK_SIZE * scale} />
      {logos.slice(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
