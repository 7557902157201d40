import { parseMinorUnits, serializeMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";
import { parseOffer } from "./fetchOffers";
import type { LoanRequest } from "./quoteApi";

export type ApplicationStatus = Schemas["ApplicationStatus"];
/** Amounts are integer kuruş. */
export type LoanApplication = ReturnType<typeof parseApplication>;

function parseApplication(application: Schemas["LoanApplicationRead"]) {
  return {
    ...application,
    amount: parseMinorUnits(application.amount),
    offer: application.offer && parseOffer(application.offer),
  };
}

export async function fetchApplicationPage(cursor: string | null, signal: AbortSignal) {
  const page = await requestApi("get", "/loan-applications", { query: { cursor }, signal });
  return { ...page, items: page.items.map(parseApplication) };
}

export async function submitApplication(
  request: LoanRequest & { clientRequestId: string; fieldId: string | null },
): Promise<void> {
  const body = { ...request, amount: serializeMinorUnits(request.amount) };
  await requestApi("post", "/loan-applications", { body });
}

export async function cancelApplication(applicationId: string): Promise<void> {
  await requestApi("post", "/loan-applications/{application_id}/cancel", {
    path: { application_id: applicationId },
  });
}
