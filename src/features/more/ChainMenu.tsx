import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useChain, useShelfQuery } from '../../context';
import { useStaff } from '../staff/use-staff';
import { getPlanState } from '../subscription/plan-state';

export function ChainMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planState = getPlanState(useChain());
  const users = useStaff().data;
  const sectionCount = useShelfQuery((shelf) => shelf.getSections().length);
  const storeCount = useShelfQuery((shelf) => shelf.data.stores.size);
  return (
    <RowGroup title={t('more.chainGroup')}>
      <ListRow
        icon="people-outline"
        title={t('staff.title')}
        subtitle={users ? t('more.userCount', { count: users.length }) : t('more.staffHint')}
        onPress={() => navigation.navigate('Staff')}
      />
      <ListRow
        icon="pricetags-outline"
        title={t('sections.title')}
        subtitle={t('more.sectionCount', { count: sectionCount })}
        onPress={() => navigation.navigate('Sections')}
      />
      <ListRow
        icon="storefront-outline"
        title={t('stores.title')}
        subtitle={t('stores.count', { count: storeCount })}
        onPress={() => navigation.navigate('Stores')}
      />
      <ListRow
        icon="download-outline"
        title={t('catalogImport.title')}
        subtitle={t('more.importHint')}
        onPress={() => navigation.navigate('CatalogImport')}
      />
      <ListRow
        icon="card-outline"
        title={t('subscription.title')}
        subtitle={t(`subscription.states.${planState}.title`)}
        onPress={() => navigation.navigate('Subscription')}
      />
    </RowGroup>
  );
}
