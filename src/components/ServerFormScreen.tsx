import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasProblemCode } from '../api/has-problem-code';
import { Button } from './Button';
import { OnlineOnlyBanner } from './ConnectionBanner';
import { DiscardGuard } from './DiscardGuard';
import { ErrorBanner } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export interface FormSubmission {
  hasUnsavedInput: boolean;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  submitForm: () => void;
}

interface ServerFormScreenProps {
  title: string;
  submitLabel?: string;
  submission: FormSubmission;
  children: ReactNode;
}

/** A form that saves directly to the server, and asks before its input is discarded. */
export function ServerFormScreen({
  title,
  submitLabel,
  submission,
  children,
}: ServerFormScreenProps): ReactElement {
  const { t } = useTranslation();
  // That refusal opens the upgrade prompt. A banner would still be there after the upgrade.
  const isPlanLimit = hasProblemCode(submission.error, 'plan_limit_reached');
  return (
    <Screen
      header={
        <>
          <OnlineOnlyBanner />
          <ScreenHeader title={title} />
        </>
      }
      footer={
        <>
          {!isPlanLimit && <ErrorBanner error={submission.error} />}
          <Button
            label={submitLabel ?? t('common.save')}
            loading={submission.isSaving}
            onPress={submission.submitForm}
          />
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedInput={submission.hasUnsavedInput} />
    </Screen>
  );
}
