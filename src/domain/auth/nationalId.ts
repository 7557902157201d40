export const NATIONAL_ID_LENGTH = 11;

export function extractNationalId(text: string): string {
  return text.replace(/\D/g, "").slice(0, NATIONAL_ID_LENGTH);
}

/** Groups the digits as `123 456 789 50`. */
export function formatNationalId(nationalId: string): string {
  return nationalId.replace(/(\d{3})(?=\d)/g, "$1 ");
}

function sumDigits(nationalId: string, indexes: number[]): number {
  return indexes.reduce((sum, index) => sum + Number(nationalId[index]), 0);
}

export function isValidNationalId(nationalId: string): boolean {
  if (!/^[1-9]\d{10}$/.test(nationalId)) return false;
  const oddSum = sumDigits(nationalId, [0, 2, 4, 6, 8]);
  const evenSum = sumDigits(nationalId, [1, 3, 5, 7]);
  const tenthDigit = (7 * oddSum + 9 * evenSum) % 10;
  const eleventhDigit = (oddSum + evenSum + tenthDigit) % 10;
  return nationalId.endsWith(`${tenthDigit}${eleventhDigit}`);
}
