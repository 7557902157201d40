import type { Schemas } from "../../src/services/api/apiTypes";

export const CARD_LOAN: Schemas["CardLoanRead"] = {
  totalLimit: "100000.00",
  usedAmount: "35000.00",
  availableLimit: "65000.00",
  currency: "TRY",
  syncedAt: "2027-05-13T06:40:00Z",
};
