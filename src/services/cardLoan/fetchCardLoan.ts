import { logWarning } from "../../shared/utils/logger";
import { parseMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

/** Amounts are integer kuruş. */
export interface CardLoan {
  totalLimit: number;
  usedAmount: number;
  availableLimit: number;
  syncedAt: string;
}

export function parseCardLoan(response: Schemas["CardLoanRead"]): CardLoan {
  const totalLimit = parseMinorUnits(response.totalLimit);
  const usedAmount = parseMinorUnits(response.usedAmount);
  const availableLimit = parseMinorUnits(response.availableLimit);
  if (availableLimit !== totalLimit - usedAmount) logWarning("card_limit_mismatch");
  return { totalLimit, usedAmount, availableLimit, syncedAt: response.syncedAt };
}

export async function fetchCardLoan(signal: AbortSignal): Promise<CardLoan | null> {
  const response = await requestApi("get", "/card-loan", { signal });
  return response && parseCardLoan(response);
}
