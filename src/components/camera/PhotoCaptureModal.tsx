import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, View } from 'react-native';
import { usePlatform } from '../../context';
import type { PhotoCameraHandle, PhotoId } from '../../platform';
import { createThemedStyles, radius, spacing, useColors } from '../../theme';
import { Banner } from '../Banner';
import { DoubleTapOverlay } from '../DoubleTapGuard';
import { Touchable } from '../Touchable';
import { CameraLayout } from './CameraLayout';
import { useCameraAccess } from './use-camera-access';
import type { ViewfinderShape } from './Viewfinder';

const SHUTTER_SIZE = 72;

function Shutter({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('scan.camera.takePhoto')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.shutter}
    >
      <View style={styles.shutterCenter}>
        {isBusy && <ActivityIndicator color={colors.background} />}
      </View>
    </Touchable>
  );
}

interface PhotoCaptureModalProps {
  title: string;
  hint: string;
  shape: ViewfinderShape;
  /** Takes over the file. The shutter stays busy until the returned promise settles. */
  onPhoto: (photoId: PhotoId) => void | Promise<void>;
  onClose: () => void;
  /** Shown above the shutter. */
  children?: ReactNode;
}

/** A full-screen photo camera that is open while mounted. */
export function PhotoCaptureModal({
  onPhoto,
  children,
  ...layoutProps
}: PhotoCaptureModalProps): ReactElement {
  const { t } = useTranslation();
  const { camera, haptics } = usePlatform();
  const access = useCameraAccess();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [phase, setPhase] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setPhase('busy');
    haptics.playEffect('impact');
    try {
      await onPhoto(await cameraRef.current.takePhoto());
      setPhase('idle');
    } catch {
      setPhase('failed');
    }
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={layoutProps.onClose}>
      <CameraLayout
        {...layoutProps}
        access={access}
        renderCamera={(cameraProps) => <camera.PhotoCamera ref={cameraRef} {...cameraProps} />}
      >
        {phase === 'failed' && <Banner tone="danger" message={t('scan.camera.photoFailed')} />}
        {children}
        {access.status === 'granted' && (
          <Shutter isBusy={phase === 'busy'} onPress={() => void takePhoto()} />
        )}
      </CameraLayout>
      <DoubleTapOverlay />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shutter: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
