import type { IconName } from '../../components/primitives/Icon';
import { IconBadge } from '../../components/primitives/IconBadge';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';

/** A row's decorative icon. It is omitted with large text, which needs the width. */
export function SettingIcon(props: { name: IconName; tone?: Tone }) {
  const { isStacked } = useTheme();
  return isStacked ? null : <IconBadge {...props} />;
}
