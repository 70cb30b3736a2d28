import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, CardThumbnail, ListRow, RowGroup } from '../../components';
import { useShelfQuery } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import type { Statistics } from './statistics';

const COLLAPSED_ITEM_COUNT = 4;

export function TopItems({ topItems }: Pick<Statistics, 'topItems'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useShelfQuery((shelf) => shelf.data.sections);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? topItems : topItems.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <RowGroup title={t('insights.topItems')}>
      {visibleItems.map((item) => (
        <ListRow
          key={item.itemId}
          leading={<CardThumbnail card={item} />}
          title={item.title}
          subtitle={joinDetails([
            sections.get(item.sectionId)?.name,
            t('insights.times', { count: item.termCount }),
          ])}
          trailing={
            <AppText variant="bodyStrong">{t('common.pieces', { count: item.quantity })}</AppText>
          }
          onPress={() => navigation.navigate('ItemDetail', { cardId: item.itemId })}
        />
      ))}
      {visibleItems.length < topItems.length && (
        <Button
          compact
          variant="text"
          trailingIcon="chevron-down"
          label={t('insights.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
