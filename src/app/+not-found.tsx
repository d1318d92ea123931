import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen />;
}
