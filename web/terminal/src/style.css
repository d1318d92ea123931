@font-face {
  font-family: "Geist Mono";
  src: url("@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf");
}

@font-face {
  font-family: "Geist Mono";
  font-weight: bold;
  src: url("@expo-google-fonts/geist-mono/600SemiBold/GeistMono_600SemiBold.ttf");
}

html,
body,
#viewport {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: clip;
}

body {
  background: var(--background);
  color: var(--foreground);
  font-family: "Geist Mono", monospace;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

#viewport {
  touch-action: none;
}

#rows,
#prediction span,
#cursor,
#highlights div,
#scrollbar,
.handle,
#copy {
  position: absolute;
  top: 0;
  left: 0;
}

#viewport div {
  pointer-events: none;
}

#rows {
  font-kerning: none;
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  white-space: pre;
  will-change: transform;
}

#rows div {
  height: var(--cell-height);
  line-height: var(--cell-height);
}

/* Each run has a fixed width, so a fallback glyph cannot shift the columns after it. */
#rows span {
  display: inline-block;
  width: calc(var(--column-count) * var(--cell-width));
  height: 100%;
  vertical-align: top;
}

#prediction span {
  width: calc(var(--column-count) * var(--cell-width));
  height: var(--cell-height);
  background: var(--background);
  line-height: var(--cell-height);
  text-rendering: geometricPrecision;
  white-space: pre;
}

#prediction .typed {
  box-shadow:
    inset 0 -1px var(--background),
    inset 0 -2px var(--foreground);
}

#cursor {
  width: var(--cell-width);
  height: var(--cell-height);
  background: var(--foreground);
  mix-blend-mode: difference;
}

#highlights div {
  height: var(--cell-height);
  background: var(--selection);
}

#scrollbar {
  right: 2px;
  left: auto;
  width: 3px;
  height: 36px;
  border-radius: 2px;
  background: var(--scrollbar);
}

/* A 44-point touch target around a teardrop whose tip touches the selection. */
.handle {
  width: 44px;
  height: 44px;
  margin-left: -8px;
  touch-action: none;
}

.handle::before {
  content: "";
  position: absolute;
  top: 0;
  left: 8px;
  width: 18px;
  height: 18px;
  border-radius: 0 50% 50%;
  background: var(--accent);
}

.handle.flipped {
  margin-left: -36px;
}

.handle.flipped::before {
  left: 18px;
  border-radius: 50% 0 50% 50%;
}

#copy {
  width: 80px;
  height: 44px;
  border: 0;
  border-radius: 10px;
  background: var(--foreground);
  color: var(--background);
  font:
    bold 15px "Geist Mono",
    monospace;
}

#copy:active {
  background: var(--accent);
}

.screen-reader-only {
  position: absolute;
  width: 1px;
  height: 1px;
  clip-path: inset(50%);
}
