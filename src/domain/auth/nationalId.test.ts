import { isValidNationalId } from "./nationalId";

test.each(["10000000146", "19090909018"])("%s is valid", (nationalId) => {
  expect(isValidNationalId(nationalId)).toBe(true);
});

test.each(["10000000147", "10000000156", "00000000000", "1000000014"])(
  "%s is invalid",
  (nationalId) => {
    expect(isValidNationalId(nationalId)).toBe(false);
  },
);
