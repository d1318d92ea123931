/* oxlint-disable no-control-regex -- these patterns match terminal control sequences. */

/** The SGR parameters in effect, keyed by the attribute that each one sets. */
export type GraphicRendition = Map<number, string>;

const SGR_PATTERN = /\x1b\[([\d;:]*)m/g;
/** An extended colour with its arguments, or any other single parameter. */
const PARAMETER_PATTERN = /[345]8;(?:5;\d*|2;\d*;\d*;\d*);|[\d:]*;/g;

const FOREGROUND = 38;
const BACKGROUND = 48;
const ATTRIBUTES_BY_RESET_CODE: Record<number, number[]> = {
  22: [1, 2],
  23: [3],
  24: [4, 21],
  25: [5, 6],
  27: [7],
  28: [8],
  29: [9],
  39: [FOREGROUND],
  49: [BACKGROUND],
  55: [53],
  59: [58],
};

/** Updates `rendition` with every SGR sequence in `text`. */
export function applyRendition(rendition: GraphicRendition, text: string): void {
  for (const [, parameters] of text.matchAll(SGR_PATTERN)) {
    for (const [parameter] of `${parameters};`.matchAll(PARAMETER_PATTERN)) {
      applyParameter(rendition, parameter.slice(0, -1));
    }
  }
}

/** Returns the sequence that sets `rendition` on a terminal with default attributes. */
export function formatRendition(rendition: GraphicRendition): string {
  return rendition.size === 0 ? "" : `\x1b[${Array.from(rendition.values()).join(";")}m`;
}

export function removeRendition(text: string): string {
  return text.replace(SGR_PATTERN, "");
}

function applyParameter(rendition: GraphicRendition, parameter: string): void {
  const code = Number.parseInt(parameter, 10) || 0;
  const resetAttributes = ATTRIBUTES_BY_RESET_CODE[code];
  if (code === 0) rendition.clear();
  else if (resetAttributes) for (const attribute of resetAttributes) rendition.delete(attribute);
  else rendition.set(getAttribute(code), parameter);
}

function getAttribute(code: number): number {
  if ((code >= 30 && code <= 37) || (code >= 90 && code <= 97)) return FOREGROUND;
  if ((code >= 40 && code <= 47) || (code >= 100 && code <= 107)) return BACKGROUND;
  return code;
}
