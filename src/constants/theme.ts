const palette = {
  amber: "#F2B84B",
  blue: "#8CC7FF",
  green: "#93E1B6",
  red: "#FFB4A8",
  violet: "#C3B2F2",
  teal: "#7FD6D0",
  pink: "#F2B2D4",
  sand: "#E8CF98",
} as const;

export const colors = {
  background: "#191919",
  surface: "#2A2A2A",
  surfaceLow: "#202020",
  selected: "#383838",
  terminal: "#141414",
  text: "#F2F2F2",
  textSecondary: "#A6A6A6",
  textDisabled: "#777777",
  textInverse: "#191919",
  border: "rgba(255, 255, 255, 0.09)",
  borderStrong: "rgba(255, 255, 255, 0.32)",
  divider: "rgba(255, 255, 255, 0.08)",
  softFill: "rgba(255, 255, 255, 0.08)",
  backdrop: "#000000",
  transparent: "transparent",
  warning: palette.amber,
  info: palette.blue,
  success: palette.green,
  danger: palette.red,
  violet: palette.violet,
  teal: palette.teal,
  pink: palette.pink,
  sand: palette.sand,
  positive: "#2CA36F",
  negative: "#D84F4F",
  switchThumb: "#FFFFFF",
} as const;

export type ColorName = keyof typeof colors;

/** The sixteen ANSI colours and the defaults, under xterm.js's names. */
export const terminalColors = {
  background: colors.terminal,
  foreground: colors.text,
  selectionBackground: "#8CC7FF59",
  black: colors.surface,
  red: palette.red,
  green: palette.green,
  yellow: palette.amber,
  blue: palette.blue,
  magenta: palette.violet,
  cyan: palette.teal,
  white: "#D9D9D9",
  brightBlack: colors.textSecondary,
  brightRed: "#FFCDC5",
  brightGreen: "#B7EDCF",
  brightYellow: "#F7D189",
  brightBlue: "#B5DBFF",
  brightMagenta: "#D9CEF7",
  brightCyan: "#ABE6E2",
  brightWhite: "#FFFFFF",
} as const;

export const fonts = {
  regular: "Geist_400Regular",
  italic: "Geist_400Regular_Italic",
  medium: "Geist_500Medium",
  semibold: "Geist_600SemiBold",
  mono: "GeistMono_400Regular",
  monoMedium: "GeistMono_500Medium",
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  title: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  metadata: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 18, full: 999 } as const;

export const sizes = {
  control: 48,
  roundButton: 40,
  touchTarget: 44,
  row: 56,
  header: 64,
  demoRibbon: 28,
  maxContentWidth: 800,
} as const;

export const shadows = { floating: "0 4px 16px rgba(0, 0, 0, 0.5)" } as const;

export const durations = { pressMs: 120, transitionMs: 220 } as const;

/** Returns a `#RRGGBB` colour at `opacity`, which is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
