import { LIMITS } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  DiscardGuard,
  EMAIL_INPUT_PROPS,
  ErrorBanner,
  FormTextField,
  GroupHeader,
  Screen,
  ScreenHeader,
  TimeZoneField,
} from '../../components';
import { useCreateChainForm } from './use-create-chain-form';

export function CreateChainScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, error, submitForm } = useCreateChainForm();
  const { control, setFocus, formState } = form;
  const nextFieldProps = { control, returnKeyType: 'next', submitBehavior: 'submit' } as const;

  return (
    <Screen
      header={<ScreenHeader title={t('auth.createChain')} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('auth.createChain')}
            loading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('auth.createChainIntro')}</AppText>
      <GroupHeader title={t('auth.chainGroup')} flush />
      <FormTextField
        {...nextFieldProps}
        name="chainName"
        label={t('auth.chainName')}
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('storeName')}
      />
      <FormTextField
        {...nextFieldProps}
        name="storeName"
        label={t('auth.storeName')}
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('displayName')}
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
      <GroupHeader title={t('auth.ownerGroup')} flush />
      <FormTextField
        {...nextFieldProps}
        name="displayName"
        label={t('auth.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...nextFieldProps}
        {...EMAIL_INPUT_PROPS}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', LIMITS.passwordLength)}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}
