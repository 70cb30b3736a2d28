import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components';
import { useShelfQuery } from '../../context';
import type { ShelfTerm } from '../../sync/shelf';
import { spacing, tonesByTagColor } from '../../theme';
import { getTermTags } from './term-text';
import { TermStatusBadge } from './TermStatusBadge';

/** A term's status, followed by its tags. */
export function TermBadges({ shelfTerm }: { shelfTerm: ShelfTerm }): ReactElement {
  const tags = useShelfQuery((shelf) => getTermTags(shelf.data, shelfTerm));
  return (
    <View style={styles.badges}>
      <TermStatusBadge shelfTerm={shelfTerm} />
      {tags.map(({ id, name, color }) => (
        <Badge key={id} icon="bookmark" label={name} tone={tonesByTagColor[color]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
