import type { HapticEffect, Haptics } from '../../src/platform';

export interface RecordingHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createRecordingHaptics(): RecordingHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => playedEffects.push(effect) };
}
