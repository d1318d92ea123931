import { FadeIn, FadeOut } from "react-native-reanimated";

import { durations } from "@/constants/theme";

// For the `entering` and `exiting` props. Reanimated skips both under Reduce Motion.
export const FADE_IN = FadeIn.duration(durations.transitionMs);
export const FADE_OUT = FadeOut.duration(durations.pressMs);
