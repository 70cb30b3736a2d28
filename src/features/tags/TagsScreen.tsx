import { canManageStore } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../api/types';
import {
  AppText,
  Button,
  ConnectionBanner,
  EmptyState,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components';
import { useCurrentStore, useCurrentUser, useShelfQuery } from '../../context';
import { TagRow } from './TagRow';
import { TagSheet } from './TagSheet';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useCurrentStore();
  const canEdit = canManageStore(useCurrentUser().role);
  const tags = useShelfQuery((shelf) => shelf.getTags());
  const [sheet, setSheet] = useState<{ tag?: Tag } | null>(null);
  const hint = t(canEdit ? 'tags.managerHint' : 'tags.workerHint');

  const header = (
    <>
      <ConnectionBanner />
      <ScreenHeader title={t('tags.title')} />
    </>
  );
  const footer = canEdit && (
    <Button icon="add" label={t('tags.new')} onPress={() => setSheet({})} />
  );

  return (
    <Screen header={header} footer={footer}>
      {tags.length === 0 ? (
        <EmptyState icon="bookmarks-outline" title={t('tags.empty')} message={hint} />
      ) : (
        <>
          <RowGroup title={store.name} count={tags.length}>
            {tags.map((tag) => (
              <TagRow
                key={tag.id}
                tag={tag}
                onEdit={canEdit ? () => setSheet({ tag }) : undefined}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </>
      )}
      {sheet && <TagSheet tag={sheet.tag} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
