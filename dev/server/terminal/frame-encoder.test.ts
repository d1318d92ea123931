import fc from "fast-check";

import { createFrameDecoder } from "@/lib/client/frame-decoder";

import { createFrameEncoder } from "./frame-encoder";

const frame = fc.oneof(
  fc.uint8Array({ maxLength: 2000, size: "max" }),
  fc
    .tuple(fc.string(), fc.nat(20_000))
    .map(([text, repeatCount]) => Buffer.from(text.repeat(repeatCount))),
);

test.each([true, false])(
  "decodes each frame in full on arrival (compressed: %s)",
  (isCompressed) => {
    fc.assert(
      fc.property(fc.array(frame, { maxLength: 30, size: "max" }), (frames) => {
        const encode = createFrameEncoder(isCompressed);
        const decode = createFrameDecoder(isCompressed);
        const decodedFrames = frames.map((data) => decode(encode(data)));
        return frames.every((data, index) => Buffer.compare(data, decodedFrames[index]) === 0);
      }),
      { numRuns: 100 },
    );
  },
);

test("compresses a frame against the earlier frames", () => {
  const encode = createFrameEncoder(true);
  const line = Buffer.from("Compiling packages/payments/src/webhook-retries.ts in 412 ms\r\n");
  const firstLength = encode(line).length;

  expect(encode(line).length).toBeLessThan(firstLength / 4);
});
