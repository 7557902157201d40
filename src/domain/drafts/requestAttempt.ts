import { randomUUID } from "expo-crypto";
import { z } from "zod";

/** A form's last submission. It is part of the draft, so that it survives a restart. */
export const requestAttemptSchema = z.object({
  clientRequestId: z.string(),
  fingerprint: z.string(),
});

type RequestAttempt = z.output<typeof requestAttemptSchema>;

/** Keeps the request id of `lastAttempt` for unchanged `content`, so a retry creates nothing new. */
export function prepareAttempt(
  content: object,
  lastAttempt: RequestAttempt | null,
): RequestAttempt {
  const fingerprint = JSON.stringify(content);
  if (lastAttempt?.fingerprint === fingerprint) return lastAttempt;
  return { clientRequestId: randomUUID(), fingerprint };
}
