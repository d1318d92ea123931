import { useSelector } from "@legendapp/state/react";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Animated from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { playSelectionHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { LinkSheet } from "@/components/ui/link-sheet";
import { FADE_IN, FADE_OUT } from "@/components/ui/transitions";
import { applyOpacity, colors, spacing } from "@/constants/theme";
import { useCopyText } from "@/hooks/use-copy-text";
import { useStores } from "@/hooks/use-stores";
import type { Dimensions } from "@/lib/terminal/grid";
import type { PageEvent } from "@/lib/terminal/page-events";
import type { TerminalStore } from "@/state/terminal/terminal-store";

import { terminalHtml } from "../../../dist/terminal/terminal-html";
import { HistoryNotice } from "./HistoryNotice";
import { Panel } from "./Panel";

interface TerminalViewProps {
  terminal: TerminalStore;
  onTap: () => void;
  /** Floats over the bottom of the terminal while it is not live. */
  children: ReactNode;
}

export function TerminalView({ terminal, onTap, children }: TerminalViewProps): ReactNode {
  const { adapters, settings } = useStores();
  const copyText = useCopyText();
  const { TerminalWebView } = adapters;
  const { linkStatus$, setLayout, page } = terminal;
  const { setWebView, receiveMessage, reload } = page;
  const fontSize = useSelector(() => settings.settings$.get().fontSize);
  const loadCount = useSelector(page.loadCount$.get);
  const { isScrolled, historyStatus } = useSelector(page.view$.get);
  const isFrozen = useSelector(() => !["live", "ended"].includes(linkStatus$.get().state));
  const [linkUrl, setLinkUrl] = useState<string>();
  const dimensionsRef = useRef<Dimensions>(undefined);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can be laid out at zero size.
    if (layout.width === 0) return;
    dimensionsRef.current = layout;
    setLayout(layout, fontSize);
  }

  function handleNoticeLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    page.setBottomInset(layout.height > 0 ? layout.height + spacing.lg : 0);
  }

  const handlePageEvent = useEffectEvent((event: PageEvent) => {
    if (event.type === "tapped") onTap();
    if (event.type === "linkTapped") setLinkUrl(event.url);
    if (event.type === "selectionStarted") playSelectionHaptic();
    if (event.type === "copyRequested") copyText(event.text);
    if (event.type === "pinched") settings.updateSettings({ fontSize: event.fontSize });
  });

  useEffect(() => page.subscribeToEvents((event) => handlePageEvent(event)), [page]);
  useEffect(() => {
    if (dimensionsRef.current) setLayout(dimensionsRef.current, fontSize);
  }, [fontSize, setLayout]);

  return (
    <Panel color="terminal" style={styles.panel}>
      <View style={styles.frame}>
        <TerminalWebView
          html={terminalHtml}
          key={loadCount}
          onLayout={handleLayout}
          onMessage={receiveMessage}
          onTerminate={reload}
          ref={setWebView}
        />
        {/* Not animated: the screen mounts frozen, and must be readable as soon as it is live. */}
        {isFrozen && <View style={styles.dimmer} testID="terminal-dimmer" />}
        <HistoryNotice status={historyStatus} />
        <View style={[styles.footer, isFrozen && styles.fullWidth]}>
          {isScrolled && (
            <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.scrollButton}>
              <IconButton
                icon={ArrowDownToLine}
                label="Scroll to bottom"
                onPress={() => page.sendCommand({ type: "scrollToBottom" })}
                variant="primary"
              />
            </Animated.View>
          )}
          <View onLayout={handleNoticeLayout} style={styles.notice}>
            {children}
          </View>
        </View>
        {linkUrl && <LinkSheet onClose={() => setLinkUrl(undefined)} url={linkUrl} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  frame: { flex: 1, paddingTop: spacing.sm, overflow: "hidden" },
  dimmer: {
    position: "absolute",
    inset: 0,
    backgroundColor: applyOpacity(colors.terminal, 0.6),
    pointerEvents: "none",
  },
  footer: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
  },
  fullWidth: { left: spacing.lg },
  scrollButton: { alignSelf: "flex-end", marginBottom: spacing.sm },
  notice: { alignItems: "center" },
});
