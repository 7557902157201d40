import { showToast } from "../../../shared/utils/toast";

/** Repeats a form's first error as a toast, since its input may be scrolled out of view. */
export function showFirstError(errors: Record<string, { message?: string } | undefined>): void {
  const message = Object.values(errors)[0]?.message;
  if (message) showToast("error", message);
}
