import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import type { CameraAccess, CameraProblem } from './use-camera-access';

const APPEARANCE_BY_PROBLEM: Record<CameraProblem, { icon: IconName; tone: Tone }> = {
  requestable: { icon: 'camera-outline', tone: 'primary' },
  denied: { icon: 'lock-closed-outline', tone: 'warning' },
  no_camera: { icon: 'videocam-off-outline', tone: 'neutral' },
  camera_failed: { icon: 'alert-circle-outline', tone: 'warning' },
};

interface CameraProblemStateProps {
  problem: CameraProblem;
  access: CameraAccess;
}

/** Explains why there is no camera picture, and offers the way to get one. */
export function CameraProblemState({ problem, access }: CameraProblemStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...APPEARANCE_BY_PROBLEM[problem]}
      title={t(`scan.camera.${problem}.title`)}
      message={t(`scan.camera.${problem}.message`)}
    >
      {problem === 'requestable' && (
        <Button label={t('scan.camera.continue')} onPress={access.requestPermission} />
      )}
      {problem === 'denied' && (
        <Button label={t('common.openSettings')} onPress={access.openSettings} />
      )}
      {problem === 'denied' && access.canRequest && (
        <Button
          variant="outline"
          label={t('scan.camera.askAgain')}
          onPress={access.requestPermission}
        />
      )}
      {problem === 'camera_failed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={() => access.setError(null)} />
      )}
    </EmptyState>
  );
}
