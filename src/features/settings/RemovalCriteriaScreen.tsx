import { addDays } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListRow,
  RowGroup,
  ServerFormScreen,
  useLeaveScreen,
  useServerWrite,
} from '../../components';
import { useCurrentStore, useShelfQuery, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { RemovalLeadField } from '../stores/RemovalLeadField';

export function RemovalCriteriaScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const store = useCurrentStore();
  const today = useToday();
  const leaveScreen = useLeaveScreen();
  const [removalLeadDays, setRemovalLeadDays] = useState(store.removalLeadDays);
  const lastRemovedDate = addDays(today, removalLeadDays);
  const termCount = useShelfQuery((shelf) =>
    shelf.countOpenTerms({ period: { to: lastRemovedDate } }),
  );
  const write = useServerWrite<{ removalLeadDays: number }, unknown>((api, body) =>
    api.PATCH('/stores/{id}', { params: { path: { id: store.id } }, body }),
  );

  return (
    <ServerFormScreen
      title={t('settings.criteria.title')}
      submission={{
        hasUnsavedInput: removalLeadDays !== store.removalLeadDays,
        isSaving: write.isPending,
        error: write.error,
        submitForm: () => write.mutate({ removalLeadDays }, { onSuccess: leaveScreen }),
      }}
    >
      <AppText color="textSecondary">
        {t('settings.criteria.intro', { storeName: store.name })}
      </AppText>
      <RemovalLeadField value={removalLeadDays} onChange={setRemovalLeadDays} />
      <RowGroup title={t('settings.criteria.previewGroup')}>
        <ListRow
          icon="checkmark-circle-outline"
          title={t('settings.criteria.termCount', { count: termCount })}
          subtitle={t('settings.criteria.lastDate', {
            date: formatShortDate(lastRemovedDate, today),
          })}
        />
      </RowGroup>
    </ServerFormScreen>
  );
}
