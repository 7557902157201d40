import type { TFunction } from "i18next";
import { z } from "zod";

import type { LoanPurpose, RepaymentPlan } from "../../services/loans/quoteApi";
import type { Formatters } from "../../shared/i18n/formatters";
import { createAmountSchema } from "../../shared/utils/amountInput";

export type { LoanPurpose };

export const MIN_TERM_MONTHS = 3;
export const MAX_TERM_MONTHS = 60;
// Integer kuruş.
const MIN_LOAN_AMOUNT = 5_000_00;
const MAX_LOAN_AMOUNT = 5_000_000_00;

export const LOAN_PURPOSES = [
  "working_capital",
  "machinery",
  "livestock",
  "irrigation",
  "greenhouse",
  "land",
] as const satisfies LoanPurpose[];
export const REPAYMENT_PLANS = ["monthly", "at_maturity"] as const satisfies RepaymentPlan[];

export function describeAmountLimits(t: TFunction, { formatAmount }: Formatters): string {
  return t("loans.application.amountLimits", {
    min: formatAmount(MIN_LOAN_AMOUNT),
    max: formatAmount(MAX_LOAN_AMOUNT),
  });
}

/** The inputs of a quote, which are also the required inputs of an application. */
export function createLoanRequestSchema(t: TFunction, formatters: Formatters) {
  return z.object({
    purpose: z
      .enum(LOAN_PURPOSES)
      .nullable()
      .pipe(z.enum(LOAN_PURPOSES, t("loans.application.purposeRequired"))),
    amount: createAmountSchema(t, formatters.language).refine(
      (amount) => amount >= MIN_LOAN_AMOUNT && amount <= MAX_LOAN_AMOUNT,
      describeAmountLimits(t, formatters),
    ),
    termMonths: z
      .string()
      .transform(Number)
      .refine(
        (months) =>
          Number.isInteger(months) && months >= MIN_TERM_MONTHS && months <= MAX_TERM_MONTHS,
        t("loans.application.termOutOfRange", { min: MIN_TERM_MONTHS, max: MAX_TERM_MONTHS }),
      ),
    repaymentPlan: z.enum(REPAYMENT_PLANS),
  });
}
