import "@expo/metro-runtime";
import "./preview.css";
import { registerRootComponent } from "expo";

import { AppRoot } from "@/app-root";
import { colors } from "@/constants/theme";
import { createRuntime } from "@/state/runtime";

import { PhoneFrame } from "./PhoneFrame";
import { createPreviewAdapters } from "./preview-adapters";
import { addTableTabStops } from "./preview-table-focus";
import { PreviewHomeScreen } from "./PreviewHomeScreen";

document.documentElement.style.background = colors.background;
document.documentElement.style.colorScheme = "dark";

// The frame loads this page again in an iframe, whose window then has a phone's size.
const isDesktopWindow =
  window === window.top && matchMedia("(min-width: 760px) and (pointer: fine)").matches;

if (isDesktopWindow) {
  registerRootComponent(PhoneFrame);
} else {
  addTableTabStops();
  const runtime = createRuntime(createPreviewAdapters());
  registerRootComponent(() => (
    <>
      <AppRoot runtime={runtime} />
      <PreviewHomeScreen />
    </>
  ));
}
