import { toByteArray } from "base64-js";
import { Inflate } from "fflate";

import type { FrameData } from "@/lib/protocol/terminal-messages";

/** Returns a function that decodes the frames of one attachment, which must be passed in order. */
export function createFrameDecoder(isCompressed: boolean): (data: FrameData) => Uint8Array {
  if (!isCompressed) return toBytes;
  let inflatedBytes: Uint8Array = new Uint8Array();
  // `push` calls back once, synchronously. Each frame ends at a flush point, so none is left over.
  const inflater = new Inflate((bytes) => {
    inflatedBytes = bytes;
  });
  return (data) => {
    inflater.push(toBytes(data));
    return inflatedBytes;
  };
}

function toBytes(data: FrameData): Uint8Array {
  return typeof data === "string" ? toByteArray(data) : new Uint8Array(data);
}
