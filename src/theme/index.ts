export * from './colors';
export * from './tokens';
export * from './tones';
export * from './use-theme';
