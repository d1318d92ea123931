import { constants, deflateRawSync } from "node:zlib";

const DEFLATE_WINDOW_BYTES = 32 * 1024;
/** A binary attachment costs a placeholder and a second packet. Below this size, base64 costs less. */
const MIN_BINARY_BYTES = 400;
/** The best level saves 8% on a log. Larger frames occur on fast links, where its time matters more. */
const MAX_BEST_COMPRESSION_BYTES = 8192;

/** Returns a function that encodes the frames of one attachment, which must be sent in order. */
export function createFrameEncoder(isCompressed: boolean): (data: Uint8Array) => string | Buffer {
  let dictionary: Buffer = Buffer.alloc(0);

  // With the previous bytes as its dictionary, each result continues one deflate stream. Unlike a
  // zlib stream this is synchronous, so flow control knows the size of a frame at once.
  function compressData(data: Uint8Array): Buffer {
    const isSmall = data.length <= MAX_BEST_COMPRESSION_BYTES;
    const level = isSmall ? constants.Z_BEST_COMPRESSION : constants.Z_DEFAULT_COMPRESSION;
    const compressed = deflateRawSync(data, {
      level,
      dictionary,
      finishFlush: constants.Z_SYNC_FLUSH,
    });
    dictionary = Buffer.concat([dictionary, data]).subarray(-DEFLATE_WINDOW_BYTES);
    return compressed;
  }

  return (data) => {
    const bytes = isCompressed ? compressData(data) : Buffer.from(data);
    return bytes.length < MIN_BINARY_BYTES ? bytes.toString("base64") : bytes;
  };
}
