import { randomUUID } from "node:crypto";

import type { Profile } from "../../src/services/auth/authApi";

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    customerNo: "20481736",
    firstName: "Mehmet",
    lastName: "Yılmaz",
    province: "Konya",
    provinceCenter: { lat: 37.8728, lng: 32.4924 },
    language: "tr",
    notifyStorm: true,
    notifySpray: true,
    notifyDisease: true,
    notifyLoan: true,
    defaultFieldId: null,
    mustChangePassword: false,
    ...overrides,
  };
}
