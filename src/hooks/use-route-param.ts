import { useRoute } from "expo-router";

/** `useLocalSearchParams` decodes a parameter twice, which corrupts an id such as tmux's "%12". */
export function useRouteParam(name: string): string | undefined {
  const value: unknown = Reflect.get(useRoute().params ?? {}, name);
  return typeof value === "string" ? value : undefined;
}
