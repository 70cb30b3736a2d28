import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import type { MainScreenProps } from '../../navigation/routes';

/**
 * An invisible field that holds the focus while mounted, for scanners that type a code and Enter.
 * It is uncontrolled, because such a scanner types faster than React renders. Render it
 * before the screen's content, which then covers it and takes the touches.
 */
export function HardwareScannerInput({ onCode }: { onCode: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<'Scan'>['navigation']>();
  const inputRef = useRef<TextInput>(null);

  // A field cannot take the focus while its screen is still sliding in.
  useEffect(
    () => navigation.addListener('transitionEnd', () => inputRef.current?.focus()),
    [navigation],
  );

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scan.hardwareScanner')}
      autoFocus
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        inputRef.current?.clear();
        inputRef.current?.focus();
        if (text.trim() !== '') onCode(text);
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 48, height: 48, opacity: 0 },
});
