import { LIMITS } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, MeterRow, RowGroup } from '../../components';
import { useChain, useShelfQuery } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { useStaff } from '../staff/use-staff';

/** The chain's stores and staff, against the limits when it is on the free plan. */
export function PlanUsage(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isFreePlan = useChain().plan === 'free';
  const storeCount = useShelfQuery((shelf) => shelf.data.stores.size);
  const userCount = useStaff().data?.length;
  const rows = [
    {
      icon: 'storefront-outline',
      label: t('stores.title'),
      used: storeCount,
      max: LIMITS.freePlan.storeCount,
    },
    {
      icon: 'people-outline',
      label: t('staff.title'),
      used: userCount,
      max: LIMITS.freePlan.activeUserCount,
    },
  ] as const;

  return (
    <RowGroup title={t('subscription.usageGroup')}>
      {rows.map(({ icon, label, used, max }) => {
        if (used === undefined) return null;
        return isFreePlan ? (
          <MeterRow
            key={icon}
            label={label}
            value={t('subscription.usage', { used, max })}
            fraction={used / max}
            note={used > max ? t('subscription.overLimit') : undefined}
          />
        ) : (
          <ListRow
            key={icon}
            icon={icon}
            title={label}
            subtitle={t('subscription.noLimit')}
            trailing={<AppText variant="title">{formatNumber(used)}</AppText>}
          />
        );
      })}
    </RowGroup>
  );
}
