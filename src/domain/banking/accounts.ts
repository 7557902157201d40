export interface CurrencyTotal {
  currency: string;
  balance: number;
}

/** Returns one total per currency, in order of first appearance. Nothing is converted. */
export function sumByCurrency(accounts: CurrencyTotal[]): CurrencyTotal[] {
  const totals = new Map<string, number>();
  for (const { currency, balance } of accounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + balance);
  }
  return [...totals].map(([currency, balance]) => ({ currency, balance }));
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, "$1 ");
}

export function abbreviateIban(iban: string): string {
  return `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
}
