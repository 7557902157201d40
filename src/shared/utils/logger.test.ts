import type * as logger from "./logger";

// The test set-up mocks this module.
const { logWarning } = jest.requireActual<typeof logger>("./logger");

test("logs an error's class without its message", () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();

  logWarning("request_failed", new TypeError("password=marker"));

  expect(warn.mock.calls).toEqual([["request_failed: TypeError"]]);
  warn.mockRestore();
});
