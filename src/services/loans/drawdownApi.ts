import type { SmsChallenge } from "../../shared/components/form/SmsCodeForm";
import { parseMinorUnits, serializeMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";
import { toSmsChallenge } from "../auth/authApi";
import { parseQuote } from "./quoteApi";

/** Amounts are integer kuruş. */
export type Drawdown = ReturnType<typeof parseDrawdown>;
export type DrawdownSummary = ReturnType<typeof parseDrawdownSummary>;

export interface DrawdownDetails {
  offerId: string;
  amount: number;
  accountId: string;
}

export interface DrawdownRequest extends DrawdownDetails {
  clientRequestId: string;
  challengeId: string;
}

function parseDrawdownSummary(drawdown: Schemas["DrawdownSummaryRead"]) {
  return { ...drawdown, amount: parseMinorUnits(drawdown.amount) };
}

function parseDrawdown(drawdown: Schemas["DrawdownRead"]) {
  return {
    ...parseDrawdownSummary(drawdown),
    accountBalanceAfter: parseMinorUnits(drawdown.accountBalanceAfter),
    offerRemainingAfter: parseMinorUnits(drawdown.offerRemainingAfter),
    quote: parseQuote(drawdown.quote),
  };
}

export async function requestDrawdownCode(details: DrawdownDetails): Promise<SmsChallenge> {
  const challenge = await requestApi("post", "/offers/{offer_id}/drawdown-challenges", {
    path: { offer_id: details.offerId },
    body: { amount: serializeMinorUnits(details.amount), accountId: details.accountId },
  });
  return toSmsChallenge(challenge);
}

export async function sendDrawdown(
  { offerId, amount, ...identifiers }: DrawdownRequest,
  code: string,
): Promise<Drawdown> {
  const drawdown = await requestApi("post", "/offers/{offer_id}/drawdowns", {
    path: { offer_id: offerId },
    body: { ...identifiers, amount: serializeMinorUnits(amount), code },
  });
  return parseDrawdown(drawdown);
}

/** Returns the drawdown that `request` created, or null when it did not and never will. */
export async function resolveDrawdown(request: DrawdownRequest): Promise<Drawdown | null> {
  const { drawdown } = await requestApi("post", "/offers/{offer_id}/drawdown-resolutions", {
    path: { offer_id: request.offerId },
    body: { clientRequestId: request.clientRequestId, challengeId: request.challengeId },
  });
  return drawdown && parseDrawdown(drawdown);
}

export async function fetchDrawdown(drawdownId: string, signal: AbortSignal): Promise<Drawdown> {
  const path = { drawdown_id: drawdownId };
  return parseDrawdown(await requestApi("get", "/drawdowns/{drawdown_id}", { path, signal }));
}

export async function fetchDrawdownPage(cursor: string | null, signal: AbortSignal) {
  const page = await requestApi("get", "/drawdowns", { query: { cursor }, signal });
  return { ...page, items: page.items.map(parseDrawdownSummary) };
}
