import { LegendList } from "@legendapp/list/react-native";
import { useImperativeHandle } from "react";

/** Stands in for KeyboardAwareLegendList. Without layout, it is always at its end. */
export function FakeKeyboardList({ ref, data, renderItem, keyExtractor, ListHeaderComponent }) {
  useImperativeHandle(ref, () => ({
    getState: () => ({ listen: () => () => {} }),
    scrollToEnd: async () => {},
  }));
  return <LegendList {...{ data, renderItem, keyExtractor, ListHeaderComponent }} />;
}
