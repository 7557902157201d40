import { parseMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

/** Amounts are integer minor units. */
export type Account = ReturnType<typeof parseAccount>;
export type Liability = ReturnType<typeof parseLiability>;

export interface Ledger {
  accounts: Account[];
  liabilities: Liability[];
}

function parseAccount(account: Schemas["AccountRead"]) {
  return { ...account, balance: parseMinorUnits(account.balance) };
}

function parseLiability(liability: Schemas["LiabilityRead"]) {
  return {
    ...liability,
    principal: parseMinorUnits(liability.principal),
    outstanding: parseMinorUnits(liability.outstanding),
    nextInstalment: parseMinorUnits(liability.nextInstalment),
  };
}

export async function fetchLedger(signal: AbortSignal): Promise<Ledger> {
  const [accounts, liabilities] = await Promise.all([
    requestApi("get", "/accounts", { signal }),
    requestApi("get", "/liabilities", { signal }),
  ]);
  return { accounts: accounts.map(parseAccount), liabilities: liabilities.map(parseLiability) };
}
