import type { MarkdownStyle } from "react-native-enriched-markdown";

import { colors, fonts, radius, spacing, typography } from "@/constants/theme";

const BLOCK_MARGINS = { marginTop: 0, marginBottom: 10 };
const BODY = { ...typography.body, ...BLOCK_MARGINS, color: colors.text };
// The weight is in the font family. A bold weight on top of it would be synthesised.
const HEADING = { ...BODY, ...typography.heading, fontWeight: "normal", marginBottom: 6 };
const TITLE = { ...HEADING, ...typography.title };

export const MARKDOWN_STYLE: MarkdownStyle = {
  paragraph: BODY,
  h1: TITLE,
  h2: TITLE,
  h3: HEADING,
  h4: HEADING,
  h5: HEADING,
  h6: HEADING,
  strong: { fontFamily: fonts.semibold, fontWeight: "normal" },
  // iOS does not slant a font that has no italic face.
  em: { fontFamily: fonts.italic, fontStyle: "normal" },
  strikethrough: { color: colors.textSecondary },
  link: { color: colors.info, underline: true },
  code: {
    fontFamily: fonts.mono,
    fontSize: typography.code.fontSize,
    color: colors.text,
    backgroundColor: colors.softFill,
    borderColor: colors.transparent,
  },
  codeBlock: {
    ...BODY,
    ...typography.code,
    backgroundColor: colors.terminal,
    borderColor: colors.border,
    borderRadius: radius.md,
    padding: spacing.md,
  },
  blockquote: {
    ...BODY,
    color: colors.textSecondary,
    backgroundColor: colors.transparent,
    borderColor: colors.borderStrong,
    borderWidth: 2,
    gapWidth: spacing.md,
  },
  list: {
    ...BODY,
    bulletColor: colors.textSecondary,
    markerColor: colors.textSecondary,
    markerFontWeight: "normal",
    marginLeft: 20,
    itemSpacing: spacing.xxs,
  },
  taskList: {
    borderColor: colors.borderStrong,
    checkedColor: colors.positive,
    checkedTextColor: colors.textSecondary,
  },
  table: {
    ...BODY,
    ...typography.caption,
    headerFontFamily: fonts.semibold,
    headerTextColor: colors.text,
    headerBackgroundColor: colors.surface,
    rowEvenBackgroundColor: colors.surfaceLow,
    rowOddBackgroundColor: colors.surfaceLow,
    borderColor: colors.selected,
    borderRadius: radius.sm,
    cellPaddingHorizontal: 10,
    cellPaddingVertical: 6,
  },
  // An image in a list or a table keeps its box, although it is never loaded.
  image: { ...BLOCK_MARGINS, height: typography.body.lineHeight },
  thematicBreak: { color: colors.border, marginTop: spacing.xs, marginBottom: 14 },
};
