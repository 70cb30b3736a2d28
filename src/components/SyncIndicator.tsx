import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../context';
import type { SyncStatus } from '../sync/types';
import type { Tone } from '../theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  synced: { tone: 'primary', icon: 'cloud-done-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function getIndicatorState(status: SyncStatus): keyof typeof APPEARANCES {
  if (status.notices.length > 0) return 'refused';
  if (!status.isOnline) return 'offline';
  return status.queuedOperations.length > 0 ? 'sending' : 'synced';
}

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSyncStatus(getIndicatorState);
  const label = t(`syncStatus.indicator.${state}`);
  return (
    <Touchable
      aria-label={t('syncStatus.indicator.label', { status: label })}
      onPress={() => navigation.navigate('Changes')}
      style={styles.target}
    >
      <Badge label={label} {...APPEARANCES[state]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
