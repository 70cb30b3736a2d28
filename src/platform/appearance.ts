export type SystemTheme = 'system' | 'light' | 'dark';

export interface SystemAppearance {
  /** Sets the theme of what the system draws for the app: date pickers, keyboard and share sheet. */
  setTheme(theme: SystemTheme): void;
}
