import type { TFunction } from "i18next";

import { getIstanbulDate } from "../../shared/utils/dates";
import type { Liability } from "./useBankOverview";

/** A loan drawn in the app has a translated name; any other has the bank's. */
export function getLiabilityName({ purpose, product }: Liability, t: TFunction): string {
  return purpose ? t(`loans.products.${purpose}`) : product;
}

export function isOverdue({ nextDueDate, nextInstalment }: Liability): boolean {
  return nextInstalment > 0 && nextDueDate < getIstanbulDate();
}
