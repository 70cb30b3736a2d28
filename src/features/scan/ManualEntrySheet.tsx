import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet, TextField } from '../../components';

interface ManualEntrySheetProps {
  /** Returns false to refuse the text, which then stays in the field. */
  onSubmit: (text: string) => boolean;
  onClose: () => void;
}

export function ManualEntrySheet({ onSubmit, onClose }: ManualEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const [hasLetters, setHasLetters] = useState(false);

  function submitText(): void {
    // The digits under a barcode are printed in groups.
    const code = /^[\d ]+$/.test(text) ? text.replaceAll(' ', '') : text;
    if (onSubmit(code)) onClose();
    else setRefusedText(text);
  }

  return (
    <Sheet
      title={t('scan.manual.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('scan.manual.submit')}
          disabled={text.trim() === ''}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={t('scan.manual.label')}
        hint={t('scan.manual.hint')}
        error={text === refusedText ? t('scan.manual.invalid') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        inputMode={hasLetters ? 'text' : 'numeric'}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={hasLetters ? 'keypad-outline' : 'text-outline'}
            label={t(hasLetters ? 'scan.manual.digits' : 'scan.manual.letters')}
            onPress={() => setHasLetters(!hasLetters)}
          />
        }
      />
    </Sheet>
  );
}
