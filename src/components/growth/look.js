// Shared by the chart and its legend.
export const WHO_TONE = 'teal';
export const CHILD_TONE = 'sleep';
