import type { Locator } from "@playwright/test";

import { expect, getButton } from "./fixtures";
import { readClipboard, test } from "./transcript-fixtures";

const CODE_LINE = `echo ${"long-argument ".repeat(11)}x`;
const TABLE = ["column", "---", "cell"].map((cell) => `| ${cell} `.repeat(8) + "|").join("\n");

function createMessage(text: string) {
  return { entries: [{ role: "agent" as const, text }] };
}

/** Scrolls the nearest sideways-scrolling ancestor to its end, and returns the distance. */
function scrollSideways(locator: Locator) {
  return locator.evaluate((element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowX !== "auto") scroller = scroller.parentElement!;
    scroller.scrollLeft = scroller.scrollWidth;
    return scroller.scrollLeft;
  });
}

for (const [source, expectedText] of [
  [
    "Do **not** delete `src/__init__.py`; see Map<K, V>.",
    "Do not delete src/__init__.py; see Map<K, V>.",
  ],
  ["<details>\nThe cause\n</details>", /<details>\s*The cause\s*<\/details>/],
  ["Use a || b || c with $HOME and $PATH", "Use a || b || c with $HOME and $PATH"],
]) {
  test(`shows every word of ${JSON.stringify(source)}`, async ({ page, openTranscript }) => {
    await openTranscript(createMessage(String(source)));

    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  });
}

test("scrolls an eight-column table sideways", async ({ page, openTranscript }) => {
  await openTranscript(createMessage(TABLE));

  expect(await scrollSideways(page.getByRole("table"))).toBeGreaterThan(0);
  await expect(page.getByRole("columnheader").last()).toBeInViewport({ ratio: 0.9 });
});

test("scrolls a 160-character code line sideways", async ({ page, openTranscript }) => {
  await openTranscript(createMessage(`\`\`\`sh\n${CODE_LINE}\n\`\`\``));

  expect(await scrollSideways(page.getByText(CODE_LINE))).toBeGreaterThan(500);
});

test("requests no image or video, wherever it is", async ({ page, server, openTranscript }) => {
  const url = `${server.url}/remote-media`;
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  const blocks = [
    `![Chart](${url})`,
    `Inline ![a](${url}) and linked [![b](${url})](${url})`,
    `- ![c](${url})`,
    `| Cell |\n| --- |\n| ![d](${url}) |`,
    `<video src="${url}"></video>`,
    `<img src="${url}">`,
  ];

  await openTranscript(createMessage(blocks.join("\n\n")));

  await getButton(page, "Chart, not loaded").tap();
  await expect(page.getByRole("dialog")).toContainText(url);
  expect(requestedUrls).not.toContain(url);
});

test("shows the URL of a link before opening it", async ({
  context,
  page,
  server,
  openTranscript,
}) => {
  const url = `${server.url}/actual-destination`;
  await openTranscript(createMessage(`See [the documentation](${url}).`));

  await page.getByRole("link", { name: "the documentation" }).tap();

  await expect(page.getByRole("dialog")).toContainText(url);
  await expect(getButton(page, "Open")).toBeVisible();
  expect(context.pages()).toHaveLength(1);
});

test("does not offer to open a link that is not a web link", async ({ page, openTranscript }) => {
  await openTranscript(createMessage("See [the file](file:///notes.txt)."));

  await page.getByRole("link", { name: "the file" }).tap();

  await expect(getButton(page, "Copy link")).toBeVisible();
  await expect(getButton(page, "Open")).toHaveCount(0);
});

test("copies a code block without its fence", async ({ page, openTranscript }) => {
  await openTranscript(createMessage("Run:\n\n```sh\nmake || exit 1\n\tmake test\n```"));

  await getButton(page, "Copy code").tap();

  await expect.poll(() => readClipboard(page)).toBe("make || exit 1\n\tmake test");
});

test("copies a message as its Markdown source", async ({ page, openTranscript }) => {
  await openTranscript(createMessage("Do **not** use a || b || c"));

  await getButton(page, "Copy message").tap();

  await expect.poll(() => readClipboard(page)).toBe("Do **not** use a || b || c");
});
