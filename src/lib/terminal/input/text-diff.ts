import { BACKSPACE } from "./key-encoding";

const SMART_PUNCTUATION: Record<string, string> = {
  "‘": "'",
  "’": "'",
  "‚": "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "«": '"',
  "»": '"',
  "—": "--",
  "–": "-",
  "…": "...",
};

const ZERO_WIDTH_PATTERN = /[\p{Mark}\u200d]/u;

/** One code point of the native field, and the text that the terminal received for it. */
export interface FieldCharacter {
  typed: string;
  sent: string;
}

/**
 * Returns the field's characters after its text changed to `text`. Smart punctuation is undone
 * only when one character was typed, so pasted text stays as it is.
 */
export function applyFieldChange(previous: FieldCharacter[], text: string): FieldCharacter[] {
  const characters = Array.from(text);
  const previousCharacters = previous.map(({ typed }) => typed);
  const keptCount = getCommonPrefixLength(previousCharacters, characters);
  const removed = previousCharacters.slice(keptCount).join("");
  const inserted = characters.slice(keptCount);

  // Both platforms turn a second space into ". ".
  const isPeriodShortcut = removed === " " && inserted.join("") === ". ";
  const getSentText = (typed: string): string => {
    if (isPeriodShortcut) return " ";
    return inserted.length === 1 ? (SMART_PUNCTUATION[typed] ?? typed) : typed;
  };
  return [
    ...previous.slice(0, keptCount),
    ...inserted.map((typed) => ({ typed, sent: getSentText(typed) })),
  ];
}

/** Returns the Backspaces and the text that turn the line `previous` into the line `next`. */
export function encodeLineChange(previous: string, next: string): string {
  const previousCharacters = Array.from(previous);
  const nextCharacters = Array.from(next);
  let keptCount = getCommonPrefixLength(previousCharacters, nextCharacters);
  // A line editor erases a character together with its combining marks.
  while (keptCount > 0 && isZeroWidth(previousCharacters[keptCount] ?? "")) keptCount -= 1;
  const erased = previousCharacters.slice(keptCount).filter((value) => !isZeroWidth(value));
  return BACKSPACE.repeat(erased.length) + nextCharacters.slice(keptCount).join("");
}

function isZeroWidth(character: string): boolean {
  return ZERO_WIDTH_PATTERN.test(character);
}

function getCommonPrefixLength(first: string[], second: string[]): number {
  const index = first.findIndex((character, position) => character !== second[position]);
  return index === -1 ? first.length : index;
}
