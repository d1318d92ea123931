import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Dot } from "@/components/ui/dot";
import { Pulse } from "@/components/ui/pulse";

const DELAYS_MS = [0, 200, 400];

export function PulsingDots(): ReactNode {
  return (
    <View style={styles.dots}>
      {DELAYS_MS.map((delayMs) => (
        <Pulse delayMs={delayMs} key={delayMs}>
          <Dot color="info" />
        </Pulse>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: 3, transform: [{ scale: 0.75 }] },
});
