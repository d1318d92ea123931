import { MAX_RECORDING_BYTES } from "@/lib/protocol/limits";

import { SCRIPTED_SERVERS } from "./servers";

function createAudio(byteCount: number) {
  return new File([new Uint8Array(byteCount)], "recording.m4a", { type: "audio/mp4" });
}

describe.each(SCRIPTED_SERVERS)("$name", ({ start }) => {
  test("transcribes a recording of the maximum size", async () => {
    const { api } = await start();

    expect(await api.transcribeAudio(createAudio(MAX_RECORDING_BYTES))).toMatch(/^Sample text/);
  });

  test.each([
    [MAX_RECORDING_BYTES + 1, "tooLarge"],
    [0, "invalidRequest"],
  ])("refuses a recording of %i bytes with %s", async (byteCount, code) => {
    const { api } = await start();

    await expect(api.transcribeAudio(createAudio(byteCount))).rejects.toMatchObject({ code });
  });

  test.each([true, false])("reports canTranscribe: %s", async (canTranscribe) => {
    const { api } = await start({ canTranscribe });

    expect(await api.getHealth()).toMatchObject({ canTranscribe });
  });

  test("refuses a recording if it cannot transcribe", async () => {
    const { api } = await start({ canTranscribe: false });

    await expect(api.transcribeAudio(createAudio(1))).rejects.toMatchObject({ code: "notFound" });
  });
});
