/** A tag stores a color name, which the app's theme resolves for light and dark mode. */
export const TAG_COLORS = ['green', 'blue', 'amber', 'purple', 'pink', 'gray'] as const;

export type TagColor = (typeof TAG_COLORS)[number];
