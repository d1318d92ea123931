import fc from "fast-check";

import { encodeKey, encodeWheel } from "./key-encoding";

const PLAIN = { isCtrlActive: false, isApplicationCursorMode: false };
const CTRL = { ...PLAIN, isCtrlActive: true };
const WHEEL = { direction: "up", stepCount: 1, columnIndex: 4, rowIndex: 9 } as const;

test.each([
  ["escape", "\x1b"],
  ["tab", "\t"],
  ["shiftTab", "\x1b[Z"],
  ["enter", "\r"],
  ["interrupt", "\x03"],
] as const)("encodes %s", (name, expected) => {
  expect(encodeKey({ name }, PLAIN)).toBe(expected);
});

test.each([
  ["up", "\x1b[A", "\x1bOA"],
  ["down", "\x1b[B", "\x1bOB"],
  ["right", "\x1b[C", "\x1bOC"],
  ["left", "\x1b[D", "\x1bOD"],
] as const)("encodes the %s arrow for the cursor mode", (arrow, normal, application) => {
  expect(encodeKey({ arrow }, PLAIN)).toBe(normal);
  expect(encodeKey({ arrow }, { ...PLAIN, isApplicationCursorMode: true })).toBe(application);
});

test("encodes Ctrl with an arrow as a modifier parameter", () => {
  expect(encodeKey({ arrow: "left" }, CTRL)).toBe("\x1b[1;5D");
});

test.each([
  [" ", "\x00"],
  ["[", "\x1b"],
  ["|", "\x1c"],
  ["/", "\x1f"],
  ["é", "é"],
])("encodes Ctrl with %j", (text, expected) => {
  expect(encodeKey({ text }, CTRL)).toBe(expected);
});

test("encodes Ctrl with a letter of either case as its position in the alphabet", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 26 }), fc.constantFrom(64, 96), (position, base) => {
      const text = String.fromCharCode(base + position);
      expect(encodeKey({ text }, CTRL)).toBe(String.fromCharCode(position));
    }),
  );
});

test("sends any text unchanged without Ctrl", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(encodeKey({ text }, PLAIN)).toBe(text);
    }),
  );
});

test("applies Ctrl to the first character only", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", minLength: 1 }), (text) => {
      expect(encodeKey({ text }, CTRL).slice(1)).toBe(text.slice(1));
    }),
  );
});

test("encodes each wheel step as an SGR mouse report", () => {
  const report = { ...WHEEL, direction: "down", stepCount: 2, isSgrEncoding: true } as const;

  expect(encodeWheel(report)).toBe("\x1b[<65;5;10M\x1b[<65;5;10M");
});

test("keeps a legacy mouse report within ASCII", () => {
  expect(encodeWheel({ ...WHEEL, columnIndex: 170, isSgrEncoding: false })).toBe("\x1b[M`~*");
});
