/** A set of single words. Write umlauts as ae, oe and ue, and leave apostrophes out. */
export const wordSet = (text) => new Set(text.trim().split(/\s+/));
