import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup, Thumbnail } from '../../components';
import { useChain, useCurrentStore, useCurrentUser, useShelfQuery } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import { getPlanState, PLAN_STATE_TONES } from '../subscription/plan-state';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useCurrentUser();
  const chain = useChain();
  const store = useCurrentStore();
  const storeCount = useShelfQuery((shelf) => shelf.data.stores.size);
  const isAdmin = role === 'admin';
  const scope = isAdmin ? t('stores.count', { count: storeCount }) : store.name;
  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail name={displayName} shape="circle" />}
        title={displayName}
        subtitle={joinDetails([chain.name, scope])}
        maxSubtitleLines={2}
        trailing={
          isAdmin ? (
            <Badge
              label={t(`subscription.plans.${chain.plan}`)}
              tone={PLAN_STATE_TONES[getPlanState(chain)]}
            />
          ) : (
            <Badge label={t(`staff.roles.${role}.short`)} />
          )
        }
      />
    </RowGroup>
  );
}
