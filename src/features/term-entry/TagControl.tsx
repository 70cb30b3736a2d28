import { useNavigation } from '@react-navigation/native';
import { canManageStore } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '../../api/types';
import { Button, Chip, ChipRow, EmptyState, Sheet } from '../../components';
import { useCurrentUser, useOpenStore, useShelfQuery } from '../../context';
import { tonesByTagColor } from '../../theme';
import type { TermForm } from './use-term-form';

interface TagSheetProps {
  tags: readonly Tag[];
  isSelected: (tag: Tag) => boolean;
  onToggle: (tag: Tag) => void;
  onClose: () => void;
}

function TagSheet({ tags, isSelected, onToggle, onClose }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  function openTags(): void {
    onClose();
    navigation.navigate('Tags');
  }

  return (
    <Sheet
      title={t('termEntry.tags.title')}
      onClose={onClose}
      footer={
        <>
          {canManageStore(role) && (
            <Button variant="text" label={t('termEntry.tags.manage')} onPress={openTags} />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {tags.length === 0 ? (
        <EmptyState
          icon="bookmarks-outline"
          title={t('termEntry.tags.emptyTitle')}
          message={t('termEntry.tags.emptyMessage')}
        />
      ) : (
        <ChipRow wrap>
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              label={tag.name}
              icon={isSelected(tag) ? 'checkmark' : 'add'}
              tone={tonesByTagColor[tag.color]}
              selected={isSelected(tag)}
              onPress={() => onToggle(tag)}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}

/** One chip that names the row's tags and opens the choice. */
export function TagControl({ form }: { form: TermForm }): ReactElement {
  const { t } = useTranslation();
  const { engine } = useOpenStore();
  const tags = useShelfQuery((shelf) => shelf.getTags());
  const [isOpen, setIsOpen] = useState(false);
  // A tag that was created offline may have been merged into another since it was selected.
  const findSelectedId = (tag: Tag): string | undefined =>
    form.row.tagIds.find((tagId) => engine.resolveId(tagId) === tag.id);
  const selectedTags = tags.filter(findSelectedId);
  const [firstTag] = selectedTags;
  const extraCount = selectedTags.length - 1;

  return (
    <View style={styles.control}>
      <Chip
        {...(firstTag
          ? {
              label: extraCount > 0 ? `${firstTag.name} +${extraCount}` : firstTag.name,
              icon: 'bookmark-outline',
              tone: tonesByTagColor[firstTag.color],
              accessibilityLabel: t('termEntry.tags.selected', {
                names: selectedTags.map(({ name }) => name).join(', '),
              }),
            }
          : {
              label: t('termEntry.tags.add'),
              icon: 'add',
              accessibilityLabel: t('termEntry.tags.addLabel'),
            })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TagSheet
          tags={tags}
          isSelected={(tag) => selectedTags.includes(tag)}
          onToggle={(tag) =>
            form.dispatch({ type: 'toggleTag', tagId: findSelectedId(tag) ?? tag.id })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ control: { flexShrink: 1 } });
