import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '..';

const FEEDBACK_TYPE_BY_EFFECT: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export function createNativeHaptics(): Haptics {
  return { playEffect: (effect) => trigger(FEEDBACK_TYPE_BY_EFFECT[effect]) };
}
