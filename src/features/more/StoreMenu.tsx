import { useNavigation } from '@react-navigation/native';
import { canManageStore } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../api/types';
import { ListRow, RowGroup } from '../../components';
import { useCurrentUser, useShelfQuery } from '../../context';

const MAX_NAMED_TAGS = 2;

function summarizeTags(t: TFunction, tags: readonly Tag[]): string {
  if (tags.length === 0) return t('more.noTags');
  const names = tags
    .slice(0, MAX_NAMED_TAGS)
    .map(({ name }) => name)
    .join(', ');
  const total = tags.length - MAX_NAMED_TAGS;
  return total > 0 ? t('more.moreTags', { names, total }) : names;
}

export function StoreMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManageStore(useCurrentUser().role);
  const cardCount = useShelfQuery((shelf) => shelf.data.cards.size);
  const tagSummary = useShelfQuery((shelf) => summarizeTags(t, shelf.getTags()));
  return (
    <RowGroup title={t('stores.store')}>
      <ListRow
        icon="cube-outline"
        title={t('more.items')}
        subtitle={t('more.cardCount', { count: cardCount })}
        onPress={() => navigation.navigate('Items')}
      />
      <ListRow
        icon="bookmarks-outline"
        title={t('more.tags')}
        subtitle={tagSummary}
        onPress={() => navigation.navigate('Tags')}
      />
      {canManage && (
        <ListRow
          icon="stats-chart-outline"
          title={t('insights.title')}
          subtitle={t('more.insightsHint')}
          onPress={() => navigation.navigate('Insights')}
        />
      )}
      {canManage && (
        <ListRow
          icon="document-text-outline"
          title={t('reports.title')}
          subtitle={t('more.reportsHint')}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
    </RowGroup>
  );
}
