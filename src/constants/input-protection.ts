/**
 * How long a control ignores taps after it appears in place of another one. Longer than a reaction
 * time or a double tap, and shorter than reading a question.
 */
export const INPUT_PROTECTION_MS = 700;
