import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  selected: boolean;
  onPress: () => void;
}

/** One of a few choices that each need a line of explanation. */
export function RadioRow({ selected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={selected}
      tone={selected ? 'primary' : 'neutral'}
      trailing={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'primary' : 'outline'}
          size={24}
        />
      }
    />
  );
}
