import { useSyncExternalStore, type CSSProperties, type ReactNode } from "react";

import { colors, fonts, radius, spacing } from "@/constants/theme";

import { previewLifecycle as lifecycle, setForeground } from "./preview-lifecycle";
import { previewNotifier as notifier } from "./preview-notifier";

const APP_ICON_URL: string = require("../../assets/icon.png").uri;

/** Stands in for the phone's home screen while the app is left: it draws the banners and the badge. */
export function PreviewHomeScreen(): ReactNode {
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const banners = useSyncExternalStore(notifier.subscribeToChanges, notifier.getBanners);
  const badgeCount = useSyncExternalStore(notifier.subscribeToChanges, notifier.getBadge);
  if (isForeground) return null;

  return (
    <div aria-label="Home screen" role="dialog" style={styles.screen}>
      <div style={styles.banners}>
        {banners.map((banner) => (
          <button
            key={`${banner.profileId}/${banner.sessionId}`}
            onClick={() => {
              setForeground(true);
              notifier.tapBanner(banner);
            }}
            style={styles.banner}
          >
            <img alt="" src={APP_ICON_URL} style={styles.bannerIcon} />
            <span>
              <span style={styles.bannerTitle}>{banner.title}</span>
              {banner.body}
            </span>
          </button>
        ))}
        {banners.length === 0 && (
          <p style={styles.hint}>A banner appears here when an agent finishes or needs you.</p>
        )}
      </div>
      <button
        aria-label={`Panehop, badge ${badgeCount}`}
        onClick={() => setForeground(true)}
        style={styles.app}
      >
        <img alt="" src={APP_ICON_URL} style={styles.appIcon} />
        {badgeCount > 0 && <span style={styles.badge}>{badgeCount}</span>}
        Panehop
      </button>
    </div>
  );
}

const button = { border: 0, color: colors.text, font: "inherit", cursor: "pointer" };

const styles = {
  screen: {
    position: "fixed",
    inset: 0,
    display: "grid",
    gridTemplateRows: "1fr auto",
    padding: `48px ${spacing.md}px 0`,
    background: colors.backdrop,
    font: `14px/19px ${fonts.regular}`,
  },
  banners: { display: "grid", alignContent: "start", gap: spacing.sm, overflowY: "auto" },
  banner: {
    ...button,
    display: "flex",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    background: colors.selected,
    textAlign: "left",
    whiteSpace: "pre-line",
    overflowWrap: "anywhere",
  },
  bannerIcon: { width: 38, borderRadius: radius.md },
  bannerTitle: { display: "block", fontFamily: fonts.semibold },
  hint: { margin: spacing.xxl, color: colors.textSecondary, textAlign: "center" },
  app: {
    ...button,
    position: "relative",
    display: "grid",
    gap: spacing.xs,
    margin: `${spacing.xl}px auto`,
    padding: 0,
    background: colors.transparent,
  },
  appIcon: { width: 60, borderRadius: 14 },
  badge: {
    position: "absolute",
    top: -8,
    right: -8,
    minWidth: 24,
    borderRadius: radius.full,
    background: colors.negative,
    font: `14px/24px ${fonts.semibold}`,
  },
} satisfies Record<string, CSSProperties>;
