import { colors } from '@plotside/core/tokens';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

const MARK_ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'aria-checked'> {
  role: keyof typeof MARK_ICONS;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const MarkIcon = MARK_ICONS[rowProps.role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={<MarkIcon color={isChecked ? colors.brand.fill : colors.ink.tertiary} size={24} />}
    />
  );
}
