import { findService } from '../../domain/catalog/indexCatalog';
import type { Category } from '../../domain/subscriptions/subscriptionSchema';
import { useAppStore } from '../../store/useAppStore';
import { getTileColor } from '../../theme/tileColors';
import { LogoTile } from './LogoTile';

interface ServiceLogoProps {
  /** A subscription or a review event. */
  source: { serviceId: string | null; savedName: string; category: Category };
  size?: number;
}

export function ServiceLogo({ source, size = 44 }: ServiceLogoProps) {
  const service = useAppStore((state) => findService(state.catalog, source.serviceId));
  return (
    <LogoTile
      logoKey={service?.logoKey ?? null}
      name={service?.name ?? source.savedName}
      color={getTileColor(service, source.category)}
      size={size}
    />
  );
}
