import { act, renderHook } from "@testing-library/react-native";

import { buildBudgetEntry } from "../../../test/builders/records";
import { getRecordStore, loadRecords, openRecords } from "../sync/activeRecords";
import { saveRecords } from "../sync/recordActions";
import { getPeriod } from "./periods";
import { useBudgetReport } from "./useBudgetReport";

const ENTRY = buildBudgetEntry();
const PERIOD = getPeriod("month", ENTRY.date);

async function renderReport() {
  openRecords("farmer");
  await loadRecords();
  await saveRecords("budget_entry", [ENTRY]);
  return renderHook(() => useBudgetReport(PERIOD)).result;
}

test("an acknowledgement clears the pending status of the report's entry", async () => {
  const report = await renderReport();
  const getChanges = () => ({ pendingWrite: null, serverVersion: { data: ENTRY, updatedAt: 1 } });

  await act(() =>
    getRecordStore().updateEntries([{ kind: "budget_entry", id: ENTRY.id, getChanges }]),
  );

  expect(report.current.entries).toMatchObject([{ syncStatus: "synced" }]);
});

test.each([{ amount: 1999 }, { fieldId: "field" }])(
  "the edit %j rebuilds the report",
  async (edit) => {
    const report = await renderReport();

    await act(() => saveRecords("budget_entry", [{ ...ENTRY, ...edit }]));

    expect(report.current.entries).toMatchObject([edit]);
  },
);
