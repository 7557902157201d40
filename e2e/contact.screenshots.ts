import { reachDailyTicketLimit, sendTicket } from "./support/contact";
import { defineScreenshots } from "./support/screenshots";

defineScreenshots("contact", async ({ app, page, t, captureScreen }) => {
  const ticketsButton = page.getByRole("button", { name: t("contact.tickets.title") });

  await app.interceptApi(/^\/contact-info/, "serverError");
  await app.openApp();
  await app.openModule("contact");
  await captureScreen("contact-guest-error");
  await app.restoreApi();
  await app.getButton(t("common.retry")).click();
  await captureScreen("contact-guest");

  await app.signInNewFarmer("populated");
  await app.openModule("contact");
  await captureScreen("contact-form");
  await app.getButton(t("contact.form.send")).click();
  await captureScreen("contact-modules");
  await app.getButton(t("common.close")).click();
  await app.getInput(t("contact.form.message")).scrollIntoViewIfNeeded();
  await captureScreen("contact-invalid");

  await app.interceptApi(/^\/tickets/, "noResponse");
  await ticketsButton.click();
  await captureScreen("contact-tickets-loading");
  await app.goBack();
  await app.interceptApi(/^\/tickets/, "serverError");
  await ticketsButton.click();
  await captureScreen("contact-tickets-error");
  await app.interceptApi(/^\/tickets/, { json: { items: [], nextCursor: null } });
  await app.getButton(t("common.retry")).click();
  await captureScreen("contact-tickets-empty");
  await app.goBack();
  await app.restoreApi();
  await ticketsButton.click();
  await app.getText(t("contact.tickets.statuses.answered")).waitFor();
  await captureScreen("contact-tickets");
  await app.goBack();

  await reachDailyTicketLimit({ app, page, t });
  await sendTicket({ app, page, t }, "Bütçeye ortakçı payını da ekleyebilir misiniz?");
  await app.getText(t("contact.form.sent")).waitFor({ state: "hidden" });
  await captureScreen("contact-daily-limit");
  await app.getButton(t("common.close")).last().click();
  await app.setOffline(true);
  await captureScreen("contact-offline");
  await ticketsButton.click();
  await captureScreen("contact-tickets-offline");
});
