import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, ServerFormScreen, TimeZoneField } from '../../components';
import type { MainScreenProps } from '../../navigation/routes';
import { PlanLimitPrompt } from '../subscription/UpgradeDialog';
import { RemovalLeadField } from './RemovalLeadField';
import { useStoreForm } from './use-store-form';

export function StoreEditScreen({ route }: MainScreenProps<'StoreEdit'>): ReactElement {
  const { t } = useTranslation();
  const store = route.params?.store;
  const { control, submission } = useStoreForm(store);
  return (
    <ServerFormScreen title={t(store ? 'stores.edit' : 'stores.new')} submission={submission}>
      <FormTextField
        control={control}
        name="name"
        label={t('stores.name')}
        autoFocus={!store}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field }) => (
          <TimeZoneField
            value={field.value}
            hint={t('auth.timeZoneHint')}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="removalLeadDays"
        render={({ field }) => <RemovalLeadField value={field.value} onChange={field.onChange} />}
      />
      <PlanLimitPrompt limit="storeCount" error={submission.error} />
    </ServerFormScreen>
  );
}
