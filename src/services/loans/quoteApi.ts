import { parseMinorUnits, serializeMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type LoanPurpose = Schemas["LoanPurpose"];
export type RepaymentPlan = Schemas["RepaymentPlan"];
/** Amounts are integer kuruş. */
export type LoanRequest = Omit<
  Schemas["LoanApplicationCreate"],
  "amount" | "clientRequestId" | "fieldId"
> & { amount: number };
export type Quote = ReturnType<typeof parseQuote>;

export function parseQuote(quote: Schemas["QuoteRead"]) {
  return {
    ...quote,
    amount: parseMinorUnits(quote.amount),
    instalment: parseMinorUnits(quote.instalment),
    totalInterest: parseMinorUnits(quote.totalInterest),
    totalBsmv: parseMinorUnits(quote.totalBsmv),
    totalRepayment: parseMinorUnits(quote.totalRepayment),
    schedule: quote.schedule.map((instalment) => ({
      dueDate: instalment.dueDate,
      amount: parseMinorUnits(instalment.amount),
      principal: parseMinorUnits(instalment.principal),
      interest: parseMinorUnits(instalment.interest),
      bsmv: parseMinorUnits(instalment.bsmv),
    })),
  };
}

export async function fetchLoanQuote(request: LoanRequest, signal: AbortSignal): Promise<Quote> {
  const query = { ...request, amount: serializeMinorUnits(request.amount) };
  return parseQuote(await requestApi("get", "/loan-quote", { query, signal }));
}

export async function fetchDrawdownQuote(
  offerId: string,
  amount: number,
  signal: AbortSignal,
): Promise<Quote> {
  const quote = await requestApi("get", "/offers/{offer_id}/quote", {
    path: { offer_id: offerId },
    query: { amount: serializeMinorUnits(amount) },
    signal,
  });
  return parseQuote(quote);
}
