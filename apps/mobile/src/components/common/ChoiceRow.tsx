import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'tone'> {
  role?: keyof typeof ICONS;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'radio', selected, ...rowProps }: ChoiceRowProps) {
  const icon = ICONS[role][selected ? 'selected' : 'unselected'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={selected}
      trailing={<Icon name={icon} size={26} color={selected ? 'primary' : 'textMuted'} />}
    />
  );
}
