import { computePolicyTerm } from "./computePolicyTerm";

const POLICY = { status: "active", startDate: "2027-03-01", endDate: "2028-03-01" } as const;

test.each([
  ["2027-02-28", "upcoming"],
  ["2027-03-01", "active"],
  ["2028-01-30", "active"],
  ["2028-01-31", "expiring"],
  ["2028-03-01", "expiring"],
  ["2028-03-02", "expired"],
])("on %s an active policy is %s", (today, expectedPhase) => {
  expect(computePolicyTerm(POLICY, today).phase).toBe(expectedPhase);
});

test("a cancelled policy is not in force within its period", () => {
  expect(computePolicyTerm({ ...POLICY, status: "cancelled" }, "2027-06-01").isInForce).toBe(false);
});
