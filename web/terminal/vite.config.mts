import { fileURLToPath } from "node:url";

import { defineConfig, type Plugin } from "vite";
import { viteSingleFile } from "vite-plugin-singlefile";

export default defineConfig({
  plugins: [viteSingleFile(), emitHtmlModule()],
  resolve: { alias: { "@": fileURLToPath(new URL("../../src", import.meta.url)) } },
  build: {
    outDir: "../../dist/terminal",
    emptyOutDir: false,
    modulePreload: false,
    // xterm.js hangs on a mode query when it is minified for ES2020 or earlier.
    target: "es2021",
  },
});

/** Emits the page as a string module, which Metro and Jest import without an asset loader. */
function emitHtmlModule(): Plugin {
  return {
    name: "emit-html-module",
    enforce: "post",
    generateBundle: {
      // Runs after viteSingleFile has inlined the script and the styles.
      order: "post",
      handler(_options, bundle) {
        const page = bundle["index.html"];
        if (page?.type !== "asset") return this.error("index.html is missing from the bundle");
        this.emitFile({
          type: "asset",
          fileName: "terminal-html.ts",
          source: `export const terminalHtml: string = ${JSON.stringify(page.source)};\n`,
        });
      },
    },
  };
}
