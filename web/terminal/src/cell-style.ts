import type { IBufferCell } from "@xterm/headless";

import { applyOpacity, terminalColors } from "@/constants/theme";

const ANSI_COLORS = [
  terminalColors.black,
  terminalColors.red,
  terminalColors.green,
  terminalColors.yellow,
  terminalColors.blue,
  terminalColors.magenta,
  terminalColors.cyan,
  terminalColors.white,
  terminalColors.brightBlack,
  terminalColors.brightRed,
  terminalColors.brightGreen,
  terminalColors.brightYellow,
  terminalColors.brightBlue,
  terminalColors.brightMagenta,
  terminalColors.brightCyan,
  terminalColors.brightWhite,
];

const LIGHT_COLORS = new Set<string>([terminalColors.foreground, ...ANSI_COLORS.slice(1)]);

/** The lowest opacity at which the default text keeps a contrast of 7 on the background. */
const DIM_OPACITY = 0.65;

/** Block elements and Powerline separators are shapes, whose two colours are both intended. */
const SHAPE_PATTERN = /[\u2580-\u259f\ue0b0-\ue0bf]/;
const SOLID_BLOCK_PATTERN = /[\u2580-\u2590\u2594-\u259f]/;

/** Returns the CSS declarations for the attributes of `cell`. */
export function getCellStyle(cell: IBufferCell): string {
  const isSolidBlock = SOLID_BLOCK_PATTERN.test(cell.getChars());
  if (cell.isAttributeDefault() && !isSolidBlock) return "";
  const { foreground, background } = getCellColors(cell);
  const decorations = [
    cell.isUnderline() && "underline",
    cell.isStrikethrough() && "line-through",
    cell.isOverline() && "overline",
  ].filter(Boolean);
  return [
    `color:${cell.isInvisible() ? "transparent" : foreground}`,
    background !== terminalColors.background && `background:${background}`,
    // Covers the antialiased seam between two blocks.
    isSolidBlock && "-webkit-text-stroke-width:0.6px",
    cell.isBold() && "font-weight:bold",
    cell.isItalic() && "font-style:italic",
    decorations.length > 0 && `text-decoration:${decorations.join(" ")}`,
  ]
    .filter(Boolean)
    .join(";");
}

function getCellColors(cell: IBufferCell): { foreground: string; background: string } {
  let foreground = cell.isFgDefault()
    ? terminalColors.foreground
    : getColor(cell.getFgColor(), cell.isFgRGB());
  let background = cell.isBgDefault()
    ? terminalColors.background
    : getColor(cell.getBgColor(), cell.isBgRGB());
  if (cell.isInverse()) [foreground, background] = [background, foreground];

  // Every theme colour except black is light, so "white on blue" would be unreadable.
  const isLightOnLight = LIGHT_COLORS.has(foreground) && LIGHT_COLORS.has(background);
  if (isLightOnLight && foreground !== background && !SHAPE_PATTERN.test(cell.getChars())) {
    foreground = terminalColors.background;
  }
  if (cell.isDim()) foreground = applyOpacity(foreground, DIM_OPACITY);
  return { foreground, background };
}

/** `value` is 0xRRGGBB, or an index into xterm's palette: 16 ANSI colours, a 6³ cube, 24 greys. */
function getColor(value: number, isRgb: boolean): string {
  if (isRgb) return formatColor(value);
  const ansiColor = ANSI_COLORS[value];
  if (ansiColor) return ansiColor;
  if (value >= 232) return formatColor((8 + (value - 232) * 10) * 0x010101);
  const getChannel = (divisor: number): number => {
    const level = Math.floor((value - 16) / divisor) % 6;
    return level === 0 ? 0 : 55 + level * 40;
  };
  return formatColor((getChannel(36) << 16) | (getChannel(6) << 8) | getChannel(1));
}

function formatColor(rgb: number): string {
  return `#${rgb.toString(16).padStart(6, "0")}`;
}
