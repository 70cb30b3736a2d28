import type { SystemAppearance, SystemTheme } from '../../src/platform';

export interface RecordingAppearance extends SystemAppearance {
  appliedThemes: SystemTheme[];
}

export function createRecordingAppearance(): RecordingAppearance {
  const appliedThemes: SystemTheme[] = [];
  return { appliedThemes, setTheme: (theme) => appliedThemes.push(theme) };
}
