export function useDailyReminder(): void {}
