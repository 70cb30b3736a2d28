import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '../../api/types';
import { IconButton, ListRow } from '../../components';
import { useShelfQuery } from '../../context';
import { spacing, tonesByTagColor } from '../../theme';
import { useTabLinks } from '../terms/use-tab-links';

/** Opens the tag's terms. With `onEdit` it also has an edit button. */
export function TagRow({ tag, onEdit }: { tag: Tag; onEdit?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { openTermList } = useTabLinks();
  const termCount = useShelfQuery((shelf) => shelf.countOpenTerms({ tagId: tag.id }));
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon="bookmark"
          tone={tonesByTagColor[tag.color]}
          title={tag.name}
          subtitle={t('common.terms', { count: termCount })}
          trailing={onEdit ? null : undefined}
          onPress={() => openTermList({ tagId: tag.id })}
        />
      </View>
      {onEdit && (
        <IconButton
          variant="plain"
          color="textSecondary"
          icon="create-outline"
          label={t('tags.editLabel', { name: tag.name })}
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: { flex: 1 },
});
