import fc from "fast-check";

const DEVICE_COUNT = 3;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export interface Edit {
  type: "createField" | "createNote" | "createProduct" | "update" | "delete";
  /** Selects among the records that the device shows, modulo their count. */
  recordIndex: number;
}

const FAILURES = [
  "dropRequest",
  "dropResponse",
  "delayRequest",
  "serverError",
  "proxyError",
  "storageFull",
  "killBefore",
  "killAfter",
] as const;

/** What happens at one request or storage write of a sync run. */
export type Fault = "none" | (typeof FAILURES)[number] | Edit | ClockChange;

export interface ClockChange {
  type: "setClock";
  skewMs: number;
}

export type Action =
  | Edit
  | ClockChange
  | { type: "sync"; faults: Fault[] }
  | { type: "restart" }
  | { type: "deliverDelayedRequest" };

export interface Schedule {
  clockSkewsMs: number[];
  steps: { deviceIndex: number; elapsedMs: number; action: Action }[];
}

const skewArbitrary = fc.oneof(
  fc.constantFrom(0, DAY_MS, -DAY_MS, 365 * DAY_MS, -365 * DAY_MS),
  fc.integer({ min: -10 * MINUTE_MS, max: 10 * MINUTE_MS }),
);

const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom("createProduct", "createField", "createNote") },
    { weight: 4, arbitrary: fc.constant("update") },
    { weight: 1, arbitrary: fc.constant("delete") },
  ),
  recordIndex: fc.nat(2),
});

const clockChangeArbitrary: fc.Arbitrary<ClockChange> = fc.record({
  type: fc.constant("setClock"),
  skewMs: skewArbitrary,
});

export function createScheduleArbitrary(options: {
  hasClockChanges: boolean;
}): fc.Arbitrary<Schedule> {
  const clockChange = { weight: options.hasClockChanges ? 2 : 0, arbitrary: clockChangeArbitrary };
  const fault = fc.oneof(
    { weight: 20, arbitrary: fc.constant("none" as const) },
    { weight: 5, arbitrary: fc.constantFrom(...FAILURES) },
    { weight: 4, arbitrary: editArbitrary },
    clockChange,
  );
  const faults = fc.array(fault, { maxLength: 20, size: "max" });
  const action: fc.Arbitrary<Action> = fc.oneof(
    { weight: 10, arbitrary: editArbitrary },
    { weight: 10, arbitrary: fc.record({ type: fc.constant("sync" as const), faults }) },
    { weight: 1, arbitrary: fc.constant({ type: "restart" } as const) },
    { weight: 1, arbitrary: fc.constant({ type: "deliverDelayedRequest" } as const) },
    clockChange,
  );
  const step = fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    elapsedMs: fc.constantFrom(1000, MINUTE_MS, 60 * MINUTE_MS, 2 * DAY_MS),
    action,
  });
  return fc.record({
    clockSkewsMs: fc.array(skewArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
    steps: fc.array(step, { maxLength: 80, size: "max" }),
  });
}
