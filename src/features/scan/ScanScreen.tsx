import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CameraLayout, Chip, ConnectionBanner, useCameraAccess } from '../../components';
import { usePlatform, useShowToast } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { ColorSchemeContext, spacing } from '../../theme';
import { HardwareScannerInput } from './HardwareScannerInput';
import { ManualEntrySheet } from './ManualEntrySheet';
import { SavedCard } from './SavedCard';
import { useScanner } from './use-scanner';

export function ScanScreen({ navigation, route }: MainScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { camera } = usePlatform();
  const showToast = useShowToast();
  const appColorScheme = useContext(ColorSchemeContext);
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const { repeatedScan, openScan, handleCameraText, handleTypedText } = useScanner();
  const [isTyping, setIsTyping] = useState(false);
  const savedEntry = route.params?.savedEntry;

  function handleHardwareCode(text: string): void {
    if (!handleTypedText(text)) showToast({ message: t('scan.manual.invalid') });
  }

  return (
    <>
      {isFocused && !isTyping && <HardwareScannerInput onCode={handleHardwareCode} />}
      <CameraLayout
        title={t('scan.title')}
        access={access}
        isFocused={isFocused}
        shape="barcode"
        hint={
          repeatedScan ? (
            <Chip icon="refresh" label={t('scan.repeat')} onPress={() => openScan(repeatedScan)} />
          ) : (
            t('scan.hint')
          )
        }
        banner={<ConnectionBanner />}
        renderCamera={(cameraProps) => (
          <camera.BarcodeScanner
            {...cameraProps}
            isActive={cameraProps.isActive && !isTyping}
            onScan={handleCameraText}
          />
        )}
        onClose={navigation.goBack}
      >
        <View style={access.status === 'granted' && styles.savedSlot}>
          <ColorSchemeContext value={appColorScheme}>
            {savedEntry && <SavedCard key={savedEntry.clientOpId} entry={savedEntry} />}
          </ColorSchemeContext>
        </View>
        <View style={styles.actions}>
          <Button
            variant="muted"
            icon="keypad-outline"
            label={t('scan.enterManually')}
            onPress={() => setIsTyping(true)}
            style={styles.action}
          />
          <Button
            variant="muted"
            icon="search-outline"
            label={t('scan.findItem')}
            onPress={() => navigation.navigate('FindItem')}
            style={styles.action}
          />
        </View>
      </CameraLayout>
      {isTyping && (
        <ManualEntrySheet onSubmit={handleTypedText} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that the aiming frame stays in place when the first confirmation appears.
  savedSlot: { minHeight: 74 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
