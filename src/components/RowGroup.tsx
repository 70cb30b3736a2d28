import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSegment } from './Card';
import { GroupHeader } from './GroupHeader';

interface RowGroupProps {
  title?: string;
  count?: number;
  children: ReactNode;
}

/** A short list in one card, with dividers. A long list renders `CardSegment`s in a FlashList. */
export function RowGroup({ title, count, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <GroupHeader title={title} count={count} flush />}
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
