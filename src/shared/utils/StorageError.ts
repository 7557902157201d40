/** A failed read or write of the phone's storage. */
export class StorageError extends Error {
  override name = "StorageError";
  readonly operation: "read" | "write";

  constructor(operation: "read" | "write", cause: unknown) {
    super(`Storage ${operation} failed`, { cause });
    this.operation = operation;
  }
}
