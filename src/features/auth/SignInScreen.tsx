import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { NetworkError } from '../../api/errors';
import {
  AppText,
  Banner,
  BrandMark,
  Button,
  createEmailSchema,
  EMAIL_INPUT_PROPS,
  ErrorBanner,
  FormTextField,
  Screen,
} from '../../components';
import { useClient } from '../../context';
import type { AuthParamList } from '../../navigation/routes';
import { spacing } from '../../theme';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthParamList, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const session = useStore(client.session);
  const expiredSession = session.phase === 'signedOut' && session.isSessionExpired ? session : null;
  const [error, setError] = useState<unknown>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { email: expiredSession?.lastEmail ?? '', password: '' },
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(t),
        password: z.string().min(1, t('validation.required')),
      }),
    ),
  });

  const submitForm = handleSubmit(async ({ email, password }) => {
    setError(null);
    await client.signIn(email, password).catch(setError);
  });

  return (
    <Screen>
      <View style={styles.brand}>
        <BrandMark size={72} />
        <AppText role="heading" variant="display" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.tagline')}
        </AppText>
      </View>
      {expiredSession && !error && <Banner tone="warning" message={t('auth.sessionExpired')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={error} />
      <Button
        label={t(error instanceof NetworkError ? 'common.retry' : 'auth.signIn')}
        loading={formState.isSubmitting}
        onPress={() => void submitForm()}
        style={styles.submit}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('auth.staffHint')}
      </AppText>
      <View style={styles.owner}>
        <AppText color="textSecondary" align="center">
          {t('auth.ownerPrompt')}
        </AppText>
        <Button
          variant="outline"
          label={t('auth.createChain')}
          onPress={() => navigation.navigate('CreateChain')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  name: { marginTop: spacing.sm },
  submit: { marginTop: spacing.xs },
  owner: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm },
});
