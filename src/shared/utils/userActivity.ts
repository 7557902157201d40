const listeners = new Set<() => void>();

/** Signals a touch or a keystroke. Keystrokes reach no touch handler, so inputs call this. */
export function emitUserActivity(): void {
  for (const listener of listeners) listener();
}

export function subscribeToUserActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
