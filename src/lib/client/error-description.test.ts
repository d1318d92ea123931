import { ApiError } from "@/lib/protocol/api-error";

import { describeError } from "./error-description";

test("describes a 401 as failed authentication, whatever its message", () => {
  expect(describeError(new ApiError("unauthorized", "HTTP status 401"))).toEqual({
    title: "Authentication failed",
    detail: "The server answered but rejected this token.",
  });
});

test("shows the server's reason for a refusal", () => {
  expect(describeError(new ApiError("conflict", "Already answered")).detail).toBe(
    "Already answered",
  );
});

test("shows the message of an error that is not an ApiError", () => {
  expect(describeError(new Error("Keychain is full"))).toEqual({
    title: "Something went wrong",
    detail: "Keychain is full",
  });
});
