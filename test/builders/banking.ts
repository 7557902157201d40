import type { Schemas } from "../../src/services/api/apiTypes";

export function buildAccount(
  overrides: Partial<Schemas["AccountRead"]> = {},
): Schemas["AccountRead"] {
  return {
    id: "account-1",
    kind: "deposit",
    name: "Vadesiz hesap",
    iban: "TR330006100519786457841326",
    balance: "1000.00",
    currency: "TRY",
    acceptsDrawdowns: true,
    ...overrides,
  };
}

export function buildLiability(
  overrides: Partial<Schemas["LiabilityRead"]> = {},
): Schemas["LiabilityRead"] {
  return {
    id: "liability-1",
    product: "Traktör kredisi",
    purpose: null,
    principal: "285000.00",
    outstanding: "142500.00",
    nextDueDate: "2099-06-15",
    nextInstalment: "11875.00",
    drawdownId: null,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Schemas["OfferRead"]> = {}): Schemas["OfferRead"] {
  return {
    id: "offer-1",
    applicationId: null,
    purpose: "working_capital",
    approvedAmount: "20000.00",
    remainingAmount: "20000.00",
    rate: "0.03",
    bsmvRate: "0.05",
    termMonths: 10,
    repaymentPlan: "at_maturity",
    expiresAt: "2027-06-30",
    status: "ready",
    ...overrides,
  };
}

/** 10,000 repaid as 13,150 after 10 months. */
export function buildQuote(): Schemas["QuoteRead"] {
  return {
    amount: "10000.00",
    rate: "0.03",
    bsmvRate: "0.05",
    termMonths: 10,
    repaymentPlan: "at_maturity",
    instalment: "13150.00",
    firstDueDate: "2028-03-13",
    totalInterest: "3000.00",
    totalBsmv: "150.00",
    totalRepayment: "13150.00",
    schedule: [
      {
        dueDate: "2028-03-13",
        amount: "13150.00",
        principal: "10000.00",
        interest: "3000.00",
        bsmv: "150.00",
      },
    ],
  };
}

export function buildDrawdown(
  overrides: Partial<Schemas["DrawdownRead"]> = {},
): Schemas["DrawdownRead"] {
  return {
    id: "drawdown-1",
    clientRequestId: "request-1",
    reference: "CMR-270513-4821",
    status: "completed",
    offerId: "offer-1",
    purpose: "working_capital",
    amount: "10000.00",
    accountId: "account-1",
    accountName: "Vadesiz hesap",
    accountIban: "TR330006100519786457841326",
    liabilityId: "liability-1",
    createdAt: "2027-05-13T06:41:00Z",
    accountBalanceAfter: "11000.00",
    offerRemainingAfter: "10000.00",
    quote: buildQuote(),
    ...overrides,
  };
}

export function buildApplication(
  overrides: Partial<Schemas["LoanApplicationRead"]> = {},
): Schemas["LoanApplicationRead"] {
  return {
    id: "application-1",
    purpose: "irrigation",
    amount: "250000.00",
    termMonths: 12,
    repaymentPlan: "monthly",
    fieldId: null,
    status: "submitted",
    timeline: [{ status: "submitted", changedAt: "2027-05-13T06:41:00Z" }],
    rejectionReason: null,
    offer: null,
    createdAt: "2027-05-13T06:41:00Z",
    updatedAt: "2027-05-13T06:41:00Z",
    ...overrides,
  };
}
