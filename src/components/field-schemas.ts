import { LIMITS } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createOptionalTextSchema(t: TFunction, { max }: { max: number }): z.ZodString {
  return z.string().trim().max(max, t('validation.tooLong', { max }));
}

export function createTextSchema(t: TFunction, length: { max: number }): z.ZodString {
  return createOptionalTextSchema(t, length).min(1, t('validation.required'));
}

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return createTextSchema(t, LIMITS.emailLength).pipe(z.email(t('validation.email')));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  const { min, max } = LIMITS.passwordLength;
  return z
    .string()
    .min(min, t('validation.passwordTooShort', { min }))
    .max(max, t('validation.tooLong', { max }));
}
