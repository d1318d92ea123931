import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius } from "@/constants/theme";

import { ScrollingCodeLines } from "./CodeLines";
import { CopyBar } from "./CopyBar";

export function CodeBlock({ code, language }: { code: string; language: string }): ReactNode {
  return (
    <View style={styles.block}>
      <CopyBar caption={language || "code"} content={code} label="Copy code" />
      <ScrollingCodeLines isDiff={language === "diff"} text={code} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: "hidden", borderRadius: radius.md, backgroundColor: colors.terminal },
});
