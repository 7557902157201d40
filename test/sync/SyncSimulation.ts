import type { AnyRecordData } from "../../src/domain/sync/syncEntry";
import type { RecordKind } from "../../src/services/sync/records";
import { ApiError } from "../../src/shared/utils/ApiError";
import { StorageError } from "../../src/shared/utils/StorageError";
import { buildField, buildNote, buildProduct } from "../builders/records";
import { InMemorySyncServer } from "./InMemorySyncServer";
import type { Action, Edit, Fault, Schedule } from "./scheduleArbitrary";
import { SimulatedDevice, type Operation } from "./SimulatedDevice";

const EDIT_DURATION_MS = 10;
const FAILURE_STATUSES = { dropRequest: null, serverError: 503, proxyError: 403 };

interface FarmerWrite {
  kind: RecordKind;
  id: string;
  /** Unique to this write, or null for a deletion. */
  data: AnyRecordData | null;
}

/** Runs a schedule on several devices and one server, then lets every device sync without faults. */
export class SyncSimulation {
  private time = Date.parse("2027-05-13T06:00:00Z");
  readonly server = new InMemorySyncServer(() => this.time);
  readonly devices: SimulatedDevice[];
  /** What the farmer saved, in true order. The engine never sees it. */
  readonly farmerWrites: (FarmerWrite & { device: SimulatedDevice })[] = [];
  private readonly delayedRequests: (() => unknown)[] = [];

  constructor(private readonly schedule: Schedule) {
    this.devices = schedule.clockSkewsMs.map((skewMs) => new SimulatedDevice(this.server, skewMs));
  }

  async runSchedule(): Promise<void> {
    for (const { deviceIndex, elapsedMs, action } of this.schedule.steps) {
      this.time += elapsedMs;
      await this.runAction(this.devices[deviceIndex]!, action);
    }
    for (const device of this.devices) await device.runSync();
    for (const deliverRequest of this.delayedRequests) deliverRequest();
    for (const device of this.devices) {
      await device.runSync();
      await device.restartApp();
    }
  }

  private async runAction(device: SimulatedDevice, action: Action): Promise<void> {
    if (action.type === "sync") await this.runFaultySync(device, [...action.faults]);
    else if (action.type === "restart") await device.restartApp();
    else if (action.type === "setClock") device.clockSkewMs = action.skewMs;
    else if (action.type === "deliverDelayedRequest") this.delayedRequests.pop()?.();
    else await this.applyEdit(device, action);
  }

  private buildWrite(device: SimulatedDevice, { type, recordIndex }: Edit): FarmerWrite {
    const label = `write-${this.farmerWrites.length}`;
    const records = device.listRecords();
    const record = records[recordIndex % records.length];
    const field = records.findLast((candidate) => "polygon" in candidate);

    if (record && (type === "update" || type === "delete")) {
      const { kind, id } = device.store.getEntry(record.id)!;
      // Deleting a field also deletes its notes, which the server's own tests cover.
      if (type === "delete" && kind !== "field") return { kind, id, data: null };
      return { kind, id, data: { ...record, [kind === "note" ? "text" : "name"]: label } };
    }
    const id = label;
    if (type === "createField") return { kind: "field", id, data: buildField({ id, name: label }) };
    if (type === "createNote" && field) {
      return { kind: "note", id, data: buildNote({ id, fieldId: field.id, text: label }) };
    }
    return { kind: "product", id, data: buildProduct({ id, name: label }) };
  }

  private async applyEdit(device: SimulatedDevice, edit: Edit): Promise<void> {
    this.time += EDIT_DURATION_MS;
    const { kind, id, data } = this.buildWrite(device, edit);
    await (data ? device.store.saveRecords(kind, [data]) : device.store.deleteRecords(kind, [id]));
    this.farmerWrites.push({ device, kind, id, data });
  }

  private async sendRequest<Result>(device: SimulatedDevice, execute: () => Result, fault: Fault) {
    if (fault === "dropRequest" || fault === "serverError" || fault === "proxyError") {
      throw new ApiError({ status: FAILURE_STATUSES[fault] });
    }
    if (fault === "delayRequest") {
      this.delayedRequests.push(execute);
      throw new ApiError({ status: null });
    }
    if (typeof fault === "object") await this.runAction(device, fault);
    const response = execute();
    if (fault === "dropResponse") throw new ApiError({ status: null });
    return response;
  }

  private async runFaultySync(device: SimulatedDevice, faults: Fault[]): Promise<void> {
    let isKilled = false;
    let isRequestInFlight = false;

    const injectFault = async <Result>({ type, execute }: Operation<Result>): Promise<Result> => {
      // This is the storage write of an edit that the farmer makes during a request.
      if (isRequestInFlight) return execute();
      const fault = faults.shift() ?? "none";
      // A killed process has no further effect on storage or on the server.
      isKilled ||= fault === "killBefore";
      if (isKilled) throw new StorageError("write", "process was killed");
      isKilled = fault === "killAfter";
      if (type === "storageWrite") {
        if (fault === "storageFull") throw new StorageError("write", "disk is full");
        return execute();
      }
      isRequestInFlight = true;
      return this.sendRequest(device, execute, fault).finally(() => (isRequestInFlight = false));
    };

    try {
      await device.runSync(injectFault);
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
    }
    if (isKilled) await device.restartApp();
  }
}
