import { reachDailyTicketLimit, sendTicket } from "./support/contact";
import { expect, test } from "./support/fixtures";
import { OperatorClient } from "./support/operator";

test.beforeEach(async ({ app }) => {
  await app.signInNewFarmer("minimal");
  await app.openModule("contact");
});

test("acceptance 10: the sixth ticket of a day shows the daily-limit message", async ({
  app,
  page,
  t,
}) => {
  await reachDailyTicketLimit({ app, page, t });

  await sendTicket({ app, page, t }, "Bugünkü altıncı mesajım");

  await expect(app.getText(/^Günde en çok 5 mesaj gönderebilirsiniz/)).toBeVisible();
  await app.getButton("Kapat").last().click();
  await expect(app.getInput("Mesajınız")).toHaveValue("Bugünkü altıncı mesajım");
});

test("the bank's reply appears on the open screen", async ({ app, page, t, request }) => {
  const creation = page.waitForResponse(/\/tickets$/);
  await sendTicket({ app, page, t }, "Bütçeye balya birimi ekleyin.");
  const ticket = await (await creation).json();
  await app.getText("Açık").waitFor();

  await new OperatorClient(request).requestApi("post", "/operator/tickets/{ticket_id}/answer", {
    path: { ticket_id: ticket.id },
    body: { reply: "Balya birimini ekledik." },
  });

  await expect(app.getText("Balya birimini ekledik.")).toBeVisible();
  await expect(app.getText("Yanıtlandı")).toBeVisible();
});
