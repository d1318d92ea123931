import type { ReactNode } from "react";

import { WelcomeScreen } from "@/components/welcome/WelcomeScreen";

export default function WelcomeRoute(): ReactNode {
  return <WelcomeScreen />;
}
