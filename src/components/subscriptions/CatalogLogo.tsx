import type { CatalogService } from '../../domain/catalog/catalogSchema';
import { getTileColor } from '../../theme/tileColors';
import { LogoTile } from './LogoTile';

export function CatalogLogo({ service, size }: { service: CatalogService; size: number }) {
  const color = getTileColor(service, service.category);
  return <LogoTile logoKey={service.logoKey} name={service.name} color={color} size={size} />;
}
