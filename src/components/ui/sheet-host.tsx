import { PortalHost } from "@rn-primitives/portal";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const SheetCountContext = createContext<(update: (sheetCount: number) => number) => void>(() => {});

/** Draws the open sheets over `children`. Android ignores `aria-modal`, so this hides `children` from TalkBack. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <View
        collapsable={false}
        importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
        style={styles.screens}
      >
        {children}
      </View>
      <PortalHost />
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useRegisterSheet(): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount((sheetCount) => sheetCount + 1);
    return () => setSheetCount((sheetCount) => sheetCount - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
