const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;

/** Converts an API decimal string to integer kuruş. */
export function parseMinorUnits(decimal: string): number {
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) throw new RangeError("decimal must be a number with at most 2 fraction digits");
  const [, sign, whole, fraction = ""] = match;
  return Number(`${sign}${whole}${fraction.padEnd(2, "0")}`);
}

/** Converts integer kuruş to an API decimal string. */
export function serializeMinorUnits(minorUnits: number): string {
  const digits = String(Math.abs(minorUnits)).padStart(3, "0");
  return `${minorUnits < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
