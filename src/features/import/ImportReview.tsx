import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Screen, useLeaveScreen } from '../../components';
import { getChangeCount, type ImportResult } from './import-result';
import { ImportHeader } from './ImportHeader';
import { ImportSummary } from './ImportSummary';
import { ProblemList } from './ProblemList';

interface ImportReviewProps {
  fileName: string;
  result: ImportResult;
  /** False for the preview. */
  isApplied: boolean;
  error: unknown;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function ImportReview({
  error,
  onConfirm,
  onPickFile,
  ...summaryProps
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  const { result, isApplied } = summaryProps;
  const changeCount = getChangeCount(result);
  return (
    <Screen
      scrollable={false}
      header={<ImportHeader />}
      footer={
        <>
          <ErrorBanner error={error} />
          {isApplied || changeCount === 0 ? (
            <Button label={t('common.done')} onPress={leaveScreen} />
          ) : (
            <Button
              label={t('catalogImport.confirm', { count: changeCount })}
              onPress={onConfirm}
            />
          )}
          <Button
            compact
            variant="text"
            label={t('catalogImport.pickAnotherFile')}
            onPress={onPickFile}
          />
        </>
      }
    >
      <ProblemList result={result} header={<ImportSummary {...summaryProps} />} />
    </Screen>
  );
}
