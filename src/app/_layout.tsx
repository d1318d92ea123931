import type { ReactNode } from "react";

import { RootStack } from "@/components/shell/RootStack";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  return <RootStack />;
}
