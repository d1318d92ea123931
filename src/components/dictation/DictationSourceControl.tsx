import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";

import type { DictationSource } from "@/adapters/dictation";
import { SegmentedControl, type Segment } from "@/components/ui/segmented-control";

const SEGMENTS: Segment<DictationSource>[] = [
  { value: "device", label: "On this phone", icon: Smartphone },
  { value: "server", label: "On my server", icon: Server },
];

interface DictationSourceControlProps {
  value: DictationSource;
  onChange: (source: DictationSource) => void;
  isDisabled?: boolean;
}

export function DictationSourceControl(props: DictationSourceControlProps): ReactNode {
  return <SegmentedControl label="Dictation source" segments={SEGMENTS} {...props} />;
}
