import { useSelector } from "@legendapp/state/react";
import { createContext, use } from "react";

import type { Adapters } from "@/adapters/adapters";
import type { Runtime } from "@/state/runtime";
import type { Stores } from "@/state/stores";

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires an AppRoot ancestor");
  return runtime;
}

export function useStores(): Stores {
  return useSelector(useRuntime().stores$.get);
}

export function useAdapters(): Adapters {
  return useStores().adapters;
}
