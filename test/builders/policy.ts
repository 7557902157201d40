import { randomUUID } from "node:crypto";

import type { Schemas } from "../../src/services/api/apiTypes";

export function buildPolicy(overrides: Partial<Schemas["PolicyRead"]> = {}): Schemas["PolicyRead"] {
  return {
    id: randomUUID(),
    policyNo: "TK-77305162",
    type: "non_life",
    product: "Traktör Kaskosu",
    insurer: "Harman Sigorta",
    startDate: "2020-03-01",
    endDate: "2120-03-01",
    status: "active",
    premium: "12780.50",
    insuredAmount: "1450000.00",
    ...overrides,
  };
}
