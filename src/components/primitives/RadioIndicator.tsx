import { Icon } from './Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={22}
      color={isSelected ? 'primary' : 'muted'}
    />
  );
}
