import { redirectSystemPath } from "@/app/+native-intent";

// This test is not beside its module, because expo-router treats every file in src/app as a route.
const LINK = "panehop://new-session?projectId=payments-api";

test("a link that launches the app opens the first screen", () => {
  expect(redirectSystemPath({ path: LINK, initial: true })).toBe("/");
});

test("a link that arrives while the app is running opens no route", () => {
  expect(redirectSystemPath({ path: LINK, initial: false })).toBeNull();
});
