import type { IconName } from '../../components/primitives/Icon';
import { IconBadge } from '../../components/primitives/IconBadge';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';

/** A row's decorative icon. It is omitted where it would take width from large text. */
export function SettingIcon(props: { name: IconName; tone?: Tone }) {
  const { isStacked, isIconStacked } = useTheme();
  return isStacked && !isIconStacked ? null : <IconBadge {...props} />;
}
