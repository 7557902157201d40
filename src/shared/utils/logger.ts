/** Logs an event name and an error's class. Messages are omitted: they can hold personal data. */
export function logWarning(event: string, error?: unknown): void {
  console.warn(error instanceof Error ? `${event}: ${error.name}` : event);
}
