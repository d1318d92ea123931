import type { CSSProperties, ReactNode } from "react";

import { colors, radius, spacing, typography } from "@/constants/theme";
import { useAppFonts } from "@/hooks/use-app-fonts";

import { LeaveAppButton } from "./LeaveAppButton";

const token =
  new URLSearchParams(location.hash.slice(1)).get("token") ?? process.env.EXPO_PUBLIC_PREVIEW_TOKEN;

/** Set by `npm run dev`. A static build has neither. */
const SERVER_FIELDS = [
  { label: "Server address", value: process.env.EXPO_PUBLIC_PREVIEW_SERVER_URL },
  { label: "Access token", value: token },
].filter(({ value }) => value);

/** Shows the app at phone size, beside the dev server's address and token. */
export function PhoneFrame(): ReactNode {
  if (!useAppFonts()) return null;
  return (
    <main style={styles.page}>
      <iframe
        allow="clipboard-read; clipboard-write"
        src={location.pathname}
        style={styles.phone}
        title="Panehop"
      />
      <section style={styles.panel}>
        <h1 style={styles.title}>Panehop preview</h1>
        <p style={styles.secondary}>
          The phone app in a browser. The keychain, notifications and dictation are stand-ins, and
          saved data lasts until this tab closes.
        </p>
        {SERVER_FIELDS.map(({ label, value }) => (
          <div key={label}>
            <p style={styles.secondary}>{label}</p>
            <code style={styles.value}>{value}</code>
          </div>
        ))}
        <LeaveAppButton />
      </section>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: "flex",
    alignItems: "center",
    justifyContent: "center",
    gap: 56,
    background: colors.terminal,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    lineHeight: 1.4,
  },
  phone: {
    width: 390,
    height: "min(844px, 100vh - 48px)",
    border: `8px solid ${colors.surface}`,
    borderRadius: 32,
  },
  panel: { width: 280, display: "grid", gap: spacing.lg },
  title: { margin: 0, fontFamily: typography.title.fontFamily, fontSize: 22, fontWeight: "normal" },
  secondary: { margin: 0, color: colors.textSecondary },
  value: {
    display: "block",
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    background: colors.surface,
    fontFamily: typography.code.fontFamily,
    fontSize: typography.code.fontSize,
    overflowWrap: "anywhere",
    userSelect: "all",
  },
} satisfies Record<string, CSSProperties>;
