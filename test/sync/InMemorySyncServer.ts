import type { ChangePage, RecordKind, RecordVersion } from "../../src/services/sync/records";
import { ApiError } from "../../src/shared/utils/ApiError";

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
const MAX_FIELD_COUNT = 50;
// Small, so that most pulls have several pages.
const PAGE_SIZE = 3;

function createRefusal(status: number, code: string): ApiError {
  return new ApiError({ status, code, detail: `Reason for ${code}` });
}

/** One farmer's records under the server's rules: last write wins, tombstones and a change feed. */
export class InMemorySyncServer {
  /** Every write that was stored, in order. Its position is its revision. */
  readonly appliedWrites: RecordVersion[] = [];

  constructor(readonly getTime: () => number = () => Date.now()) {}

  getVersion(id: string): RecordVersion | undefined {
    return this.appliedWrites.findLast((version) => version.id === id);
  }

  listRecords(kind?: RecordKind) {
    return this.appliedWrites
      .filter((version) => version === this.getVersion(version.id))
      .flatMap((version) => (version.data && (!kind || version.kind === kind) ? version.data : []));
  }

  listChanges(cursor: string): ChangePage {
    const changes = this.appliedWrites
      .map((version, index) => ({ version, revision: index + 1 }))
      .slice(Number(cursor))
      .filter(({ version }) => version === this.getVersion(version.id))
      .slice(0, PAGE_SIZE);
    return {
      versions: changes.map(({ version }) => version),
      nextCursor: String(changes.at(-1)?.revision ?? Number(cursor)),
      hasMore: changes.length === PAGE_SIZE,
      serverTime: this.getTime(),
    };
  }

  writeVersion(version: RecordVersion): RecordVersion {
    if (version.updatedAt > this.getTime() + MAX_CLOCK_SKEW_MS) {
      throw createRefusal(422, "future_timestamp");
    }
    const storedVersion = this.getVersion(version.id);
    if (storedVersion && storedVersion.updatedAt >= version.updatedAt) return storedVersion;
    this.validateVersion(version);
    this.appliedWrites.push(version);
    return version;
  }

  private validateVersion({ kind, id, data }: RecordVersion): void {
    if (kind === "note" && data && !this.getVersion(data.fieldId)?.data) {
      throw createRefusal(404, "field_not_found");
    }
    if (kind === "budget_entry" && data && !this.getVersion(data.productId)?.data) {
      throw createRefusal(404, "product_not_found");
    }
    if (kind === "product" && !data) {
      const isInUse = this.listRecords().some(
        (entry) => "productId" in entry && entry.productId === id,
      );
      if (isInUse) throw createRefusal(409, "product_in_use");
    }
    const isNewField = kind === "field" && data && !this.getVersion(id)?.data;
    if (isNewField && this.listRecords("field").length >= MAX_FIELD_COUNT) {
      throw createRefusal(422, "field_limit_reached");
    }
  }
}
