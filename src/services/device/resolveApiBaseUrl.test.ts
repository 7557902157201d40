import { resolveApiBaseUrl } from "./resolveApiBaseUrl";

test("a development build finds the API on the machine that runs Metro", () => {
  expect(resolveApiBaseUrl(undefined, "laptop.invalid:8081")).toBe("http://laptop.invalid:8000");
});

test("a release build uses its https address", () => {
  expect(resolveApiBaseUrl("https://api.invalid/")).toBe("https://api.invalid");
});

test.each([undefined, "", "http://api.invalid"])(
  "a release build refuses the address %p",
  (url) => {
    expect(() => resolveApiBaseUrl(url)).toThrow("needs an https URL");
  },
);
