import { useImperativeHandle } from "react";
import { FlatList } from "react-native";

/** Replaces LegendList, which renders no rows without a layout. It never scrolls. */
export function FakeLegendList({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    getState: () => ({ listen: () => () => {} }),
    scrollToEnd: async () => {},
  }));
  return (
    <FlatList initialNumToRender={100} {...props} maintainVisibleContentPosition={undefined} />
  );
}
