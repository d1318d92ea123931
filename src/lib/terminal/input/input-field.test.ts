import fc from "fast-check";

import { createInputField, type InputField } from "./input-field";

/** Sets the field's visible text to each of `texts` in turn, and returns everything sent. */
function sendTexts(texts: string[], field = createInputField()) {
  const sentinels = field.getValue();
  return texts.map((text) => field.applyChange(sentinels + text).data).join("");
}

function pressBackspace(field: InputField) {
  return field.applyChange(Array.from(field.getValue()).slice(0, -1).join("")).data;
}

/** Returns the line that a shell holds after `input`. */
function editLine(input: string) {
  const line: string[] = [];
  for (const character of input) {
    if (character === "\x7f") line.pop();
    else line.push(character);
  }
  return line.join("");
}

test("sends each character of a growing composition once", () => {
  expect(sendTexts(["p", "pw", "pwd", "pwd "])).toBe("pwd ");
});

test("sends a Backspace for each erased character", () => {
  expect(sendTexts(["make", "mak", "ma", "map"])).toBe("make\x7f\x7fp");
});

test("sends Backspace on an empty field, any number of times", () => {
  const field = createInputField();

  const sent = Array.from({ length: 100 }, () => pressBackspace(field));

  expect(sent.join("")).toBe("\x7f".repeat(100));
});

test("replaces the text that an IME converts", () => {
  expect(editLine(sendTexts(["ni", "nihao", "你好"]))).toBe("你好");
});

test("sends growing dictation once", () => {
  expect(sendTexts(["run", "run the", "run the tests"])).toBe("run the tests");
});

test("sends two hyphens when the keyboard turns them into a dash", () => {
  expect(sendTexts(["-", "—", "—v"])).toBe("--v");
});

test("sends straight quotes for typed curly quotes", () => {
  expect(sendTexts(["“", "“a", "“a”", "“a”’"])).toBe(`"a"'`);
});

test("sends a space when the keyboard turns a second space into a period", () => {
  expect(sendTexts(["a", "a ", "a. "])).toBe("a  ");
});

test("keeps the punctuation of text that the keyboard pastes", () => {
  expect(sendTexts(["“a” — b", "“a” — bc"])).toBe("“a” — bc");
});

test("erases a character and its combining mark with one Backspace", () => {
  expect(sendTexts(["❤️", ""])).toBe("❤️\x7f");
});

test("sends Enter as a carriage return, wherever the caret is", () => {
  expect(sendTexts(["ls", "l\ns"])).toBe("ls\r");
});

test("reports several new lines as a paste", () => {
  const field = createInputField();

  const input = field.applyChange(`${field.getValue()}alpha\nbeta\n`);

  expect(input).toEqual({ kind: "paste", data: "alpha\nbeta\n" });
});

test("sends only the new text when it replaces the whole value", () => {
  expect(createInputField().applyChange("ls").data).toBe("ls");
});

test("sends nothing twice when the native field misses a reset", () => {
  expect(sendTexts(["ls", "ls\n", "ls\np", "ls\npw"])).toBe("ls\rpw");
});

test("leaves the line equal to the field after any sequence of edits", () => {
  const text = fc.string({ unit: fc.constantFrom("a", "b", "-", " ", "я", "你", "😀") });
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (texts) => {
      expect(editLine(sendTexts(texts))).toBe(texts.at(-1));
    }),
  );
});

test("sends exactly the typed keys, whether or not each reset reaches the native field", () => {
  const step = fc.record({
    key: fc.constantFrom("a", "b", " ", "\n"),
    isResetRequested: fc.boolean(),
    isValueApplied: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: "max" }), (steps) => {
      const field = createInputField();
      let nativeValue = field.getValue();
      const sent = steps.map(({ key, isResetRequested, isValueApplied }) => {
        if (isResetRequested) field.reset();
        nativeValue = (isValueApplied ? field.getValue() : nativeValue) + key;
        return field.applyChange(nativeValue).data;
      });
      expect(sent).toEqual(steps.map(({ key }) => key.replace("\n", "\r")));
    }),
  );
});
