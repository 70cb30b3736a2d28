import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraViewProps } from '../../platform';
import { colorsByScheme, ColorSchemeContext, size, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { CameraProblemState } from './CameraProblemState';
import type { CameraAccess } from './use-camera-access';
import { Viewfinder, ViewfinderShade, type ViewfinderShape } from './Viewfinder';

interface CameraLayoutProps {
  title: string;
  access: CameraAccess;
  /** False while another screen covers this one. */
  isFocused?: boolean;
  shape: ViewfinderShape;
  hint: ReactNode;
  /** Called only when the camera may be mounted. */
  renderCamera: (props: CameraViewProps) => ReactNode;
  onClose: () => void;
  /** Shown below the title. */
  banner?: ReactNode;
  /** Fixed at the bottom, with or without a camera picture. */
  children?: ReactNode;
}

/** A full-screen camera with a torch, dark in both themes, or the reason why there is none. */
export function CameraLayout({
  title,
  access,
  isFocused = true,
  shape,
  hint,
  renderCamera,
  onClose,
  banner,
  children,
}: CameraLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status } = access;
  const hasPicture = status === 'granted';
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        {isFocused && <StatusBar barStyle="light-content" />}
        {hasPicture &&
          renderCamera({
            isActive: isFocused && access.isForeground,
            isTorchOn,
            onError: access.setError,
            style: StyleSheet.absoluteFill,
          })}
        {hasPicture && <ViewfinderShade />}
        <View style={[styles.content, padding]}>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <AppText role="heading" variant="title" align="center" style={styles.fill}>
              {title}
            </AppText>
            <View style={styles.torch}>
              {hasPicture && (
                <IconButton
                  icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                  variant={isTorchOn ? 'selected' : 'outlined'}
                  label={t(isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
            </View>
          </View>
          {banner}
          {hasPicture ? (
            <Viewfinder shape={shape} hint={hint} />
          ) : (
            <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.problem}>
              {status !== 'checking' && <CameraProblemState problem={status} access={access} />}
            </ScrollView>
          )}
          {children}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  torch: { width: size.minTouchTarget },
  problem: { flexGrow: 1 },
});
