import type { TFunction } from "i18next";

import { isRefusal, isUnreachable } from "./ApiError";
import { StorageError } from "./StorageError";

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (isRefusal(error) && error.detail) return error.detail;
  if (isUnreachable(error)) return t("common.errors.unreachable");
  if (error instanceof StorageError) return t(`common.errors.storage.${error.operation}`);
  return t("common.errors.unexpected");
}
