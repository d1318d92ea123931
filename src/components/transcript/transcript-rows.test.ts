import { createSession } from "../../../test/support/records";
import { getEntryRows, getTrailingRows } from "./transcript-rows";

test("groups consecutive entries that have the same role", () => {
  const roles = ["user", "tool", "tool", "agent"];

  const rows = getEntryRows(roles.map((role, index) => ({ id: String(index), role })));

  expect(rows).toMatchObject([
    { type: "user", isFirst: true },
    { type: "tool", isFirst: true, isLast: false },
    { type: "tool", isFirst: false, isLast: true },
    { type: "agent", isFirst: true },
  ]);
});

test.each([
  ["idle", []],
  ["running", []],
  ["finished", ["status"]],
  ["error", ["status"]],
])("ends the transcript of a session that is %s with the rows %j", (status, expectedTypes) => {
  const rows = getTrailingRows([], createSession({ status }));

  expect(rows.map(({ type }) => type)).toEqual(expectedTypes);
});
