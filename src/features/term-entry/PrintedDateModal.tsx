import { parsePrintedDate, type IsoDate } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, PhotoCaptureModal, RowGroup } from '../../components';
import { usePlatform } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import type { PhotoId } from '../../platform';
import { useDateContext } from './use-date-context';
import { useTermTexts } from './use-term-texts';

const MAX_CANDIDATES = 3;

interface PrintedDateModalProps {
  onDate: (date: IsoDate) => void;
  onClose: () => void;
}

/** Recognizes the date on a package. The user confirms it, even when there is only one. */
export function PrintedDateModal({ onDate, onClose }: PrintedDateModalProps): ReactElement {
  const { t } = useTranslation();
  const { photos, textRecognizer, crashReporter } = usePlatform();
  const { formatLongDate } = useFormatter();
  const { formatRelativeDate } = useTermTexts();
  const context = useDateContext();
  const [result, setResult] = useState<IsoDate[] | 'notFound' | 'failed' | null>(null);

  async function recognizeDates(photoId: PhotoId): Promise<void> {
    setResult(null);
    try {
      const dates = parsePrintedDate(await textRecognizer.recognizeText(photoId), context);
      setResult(dates.length > 0 ? dates.slice(0, MAX_CANDIDATES) : 'notFound');
    } catch {
      setResult('failed');
    }
    await photos.deletePhoto(photoId).catch(crashReporter.recordError);
  }

  return (
    <PhotoCaptureModal
      title={t('termEntry.photo.title')}
      hint={t(Array.isArray(result) ? 'termEntry.photo.candidates' : 'termEntry.photo.hint')}
      shape="line"
      onPhoto={recognizeDates}
      onClose={onClose}
    >
      {Array.isArray(result) && (
        <RowGroup>
          {result.map((date) => (
            <ListRow
              key={date}
              icon="calendar-outline"
              title={formatLongDate(date, context.today)}
              subtitle={formatRelativeDate(date)}
              onPress={() => onDate(date)}
            />
          ))}
        </RowGroup>
      )}
      {typeof result === 'string' && (
        <>
          <Banner tone="warning" message={t(`termEntry.photo.${result}`)} />
          <Button
            variant="muted"
            icon="keypad-outline"
            label={t('termEntry.photo.useKeypad')}
            onPress={onClose}
          />
        </>
      )}
    </PhotoCaptureModal>
  );
}
