import fc from "fast-check";

import { createScheduleArbitrary } from "../../../test/sync/scheduleArbitrary";
import { SyncSimulation } from "../../../test/sync/SyncSimulation";
import type { AnyRecordData } from "./syncEntry";

const PARAMETERS = {
  numRuns: Number(process.env.SYNC_SCHEDULE_COUNT ?? 200),
  seed: Number(process.env.SYNC_SCHEDULE_SEED ?? 1),
};

jest.setTimeout(120_000 + PARAMETERS.numRuns * 200);

function indexById(records: AnyRecordData[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function listLastWrites<Write extends { id: string }>(writes: Write[]): Write[] {
  return [...new Map(writes.map((write) => [write.id, write])).values()];
}

function assertConvergence({ server, devices }: SyncSimulation) {
  for (const device of devices) {
    expect(indexById(device.listRecords())).toEqual(indexById(server.listRecords()));
    expect(device.store.listEntries().filter((entry) => entry.pendingWrite)).toEqual([]);
  }
}

function assertNoDuplicateWrite({ server, farmerWrites }: SyncSimulation) {
  const serializeWrites = (writes: { data: unknown }[]) =>
    writes.filter(({ data }) => data).map(({ data }) => JSON.stringify(data));
  const savedWrites = new Set(serializeWrites(farmerWrites));
  // `delete` is false for a write that the farmer never made, and for its second application.
  const extraWrites = serializeWrites(server.appliedWrites).filter(
    (write) => !savedWrites.delete(write),
  );
  expect(extraWrites).toEqual([]);
}

/** Each device's last write of a record either reached the server or is kept as superseded. */
function assertNoSilentLoss({ server, devices, farmerWrites }: SyncSimulation) {
  for (const device of devices) {
    for (const { id, data } of listLastWrites(
      farmerWrites.filter((write) => write.device === device),
    )) {
      const appliedWrites = server.appliedWrites.filter((write) => write.id === id);
      const knownWrites = [...appliedWrites, device.store.getEntry(id)?.supersededWrite];
      expect(knownWrites.map((write) => write?.data)).toContainEqual(data);
    }
  }
}

function assertLastWritesWon({ server, farmerWrites }: SyncSimulation) {
  const expectedRecords = listLastWrites(farmerWrites).flatMap(({ data }) => data ?? []);
  expect(indexById(server.listRecords())).toEqual(indexById(expectedRecords));
}

function checkSchedules(
  options: { hasClockChanges: boolean },
  assertions: ((simulation: SyncSimulation) => void)[],
) {
  const property = fc.asyncProperty(createScheduleArbitrary(options), async (schedule) => {
    const simulation = new SyncSimulation(schedule);
    await simulation.runSchedule();
    for (const assertProperty of assertions) assertProperty(simulation);
  });
  return fc.assert(property, PARAMETERS);
}

const SAFETY_ASSERTIONS = [assertConvergence, assertNoDuplicateWrite, assertNoSilentLoss];

test("devices with skewed clocks converge on the write that was really made last", () =>
  checkSchedules({ hasClockChanges: false }, [...SAFETY_ASSERTIONS, assertLastWritesWon]));

test("devices whose clocks change at any moment converge without silent loss or duplicates", () =>
  checkSchedules({ hasClockChanges: true }, SAFETY_ASSERTIONS));
