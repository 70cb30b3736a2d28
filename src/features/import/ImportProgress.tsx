import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText, Button, EmptyState, ProgressBar, Screen } from '../../components';
import type { TransferProgress } from '../../platform';
import { useColors } from '../../theme';
import { ImportHeader } from './ImportHeader';

interface ImportProgressProps {
  step: 'checking' | 'importing';
  fileName: string;
  progress: TransferProgress | null;
  onCancel?: () => void;
}

/** Shows the upload's progress, and then a spinner while the server reads the rows. */
export function ImportProgress({
  step,
  fileName,
  progress,
  onCancel,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fraction = progress?.totalBytes ? progress.transferredBytes / progress.totalBytes : 0;
  const isUploading = fraction < 1;
  const status = isUploading
    ? t('catalogImport.uploading', { percent: Math.floor(fraction * 100) })
    : t(`catalogImport.steps.${step}.status`);
  return (
    <Screen
      header={<ImportHeader />}
      footer={onCancel && <Button variant="muted" label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState
        icon="cloud-upload-outline"
        title={t(`catalogImport.steps.${step}.title`)}
        message={fileName}
      >
        {isUploading ? (
          <ProgressBar label={status} fraction={fraction} />
        ) : (
          <ActivityIndicator aria-label={status} color={colors.primary} />
        )}
        <AppText variant="caption" color="textSecondary" align="center">
          {status}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
