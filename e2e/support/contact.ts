import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { getIstanbulDate } from "../../src/shared/utils/dates";
import type { AppDriver } from "./AppDriver";
import { selectOption } from "./selectOption";

const MIDNIGHT_MARGIN_MS = 45_000;

interface Context {
  app: AppDriver;
  page: Page;
  t: TFunction;
}

export async function sendTicket({ app, page, t }: Context, message: string): Promise<void> {
  await selectOption(page, t("contact.form.module"), t("common.modules.budget"));
  await app.getInput(t("contact.form.message")).fill(message);
  await app.getButton(t("contact.form.send")).click();
}

export async function reachDailyTicketLimit(context: Context): Promise<void> {
  // The server's count resets at Istanbul midnight, which must not fall between the sends.
  await expect
    .poll(() => getIstanbulDate(), { timeout: 2 * MIDNIGHT_MARGIN_MS })
    .toBe(getIstanbulDate(Date.now() + MIDNIGHT_MARGIN_MS));
  for (const ticketNumber of [1, 2, 3, 4, 5]) {
    await sendTicket(context, `Bugünkü ${ticketNumber}. mesajım`);
    await context.page.getByRole("heading", { name: context.t("contact.tickets.title") }).waitFor();
    await context.app.goBack();
  }
}
