import { BankingDriver } from "./support/banking";
import { expect } from "./support/fixtures";
import { OperatorClient } from "./support/operator";
import { test } from "./support/unseededServer";

const CUSTOMER = {
  customerNo: "20481736",
  nationalId: "22222222220",
  firstName: "Ayşe",
  lastName: "Demir",
  phone: "+905320000099",
  province: "Konya",
};
const ACCOUNT = {
  accountNo: "5001",
  kind: "deposit",
  name: "Vadesiz hesap",
  iban: "TR330006100519786457841326",
  balance: "1250.75",
  currency: "TRY",
} as const;
const NEW_PASSWORD = "Harman zamanı 42";

test("on an empty database, an enrolled farmer takes a loan from application to balance", async ({
  app,
  page,
  t,
}) => {
  test.slow();
  const operator = new OperatorClient(page.request, app.apiUrl);
  const banking = new BankingDriver({ app, page, t });

  const login = await test.step("the bank enrols the farmer", async () => {
    const issued = await operator.requestApi("post", "/operator/customers", { body: CUSTOMER });
    return { ...CUSTOMER, password: issued.temporaryPassword };
  });

  await test.step("the bank sends the account and sets a rate", async () => {
    const snapshot = {
      customerNo: CUSTOMER.customerNo,
      snapshotAt: new Date().toISOString(),
      lastDrawdownReference: null,
      cardLoan: null,
      accounts: [ACCOUNT],
      liabilities: [],
    };
    await operator.requestApi("put", "/operator/snapshots", { body: { snapshots: [snapshot] } });
    await operator.requestApi("put", "/operator/loan-rates/{purpose}", {
      path: { purpose: "working_capital" },
      body: { rate: "0.03", bsmvRate: "0.05" },
    });
  });

  await test.step("the farmer replaces the temporary password", async () => {
    await app.openApp();
    await app.openModule("banking");
    await app.completeSignIn(login);
    await app.getInput("Geçici şifre").fill(login.password);
    await app.getInput("Yeni şifre").fill(NEW_PASSWORD);
    await app.getInput("Yeni şifre (tekrar)").fill(NEW_PASSWORD);
    await app.getButton("Şifreyi kaydet").click();
  });

  await test.step("the farmer applies for 100,000", async () => {
    await app.openModule("banking");
    await expect(app.getText("₺1.250,75").first()).toBeVisible();
    await banking.applyForLoan("working_capital", "100000");
  });

  await test.step("the bank approves the application", async () => {
    const { items } = await operator.requestApi("get", "/operator/loan-applications", {});
    expect(items).toMatchObject([{ amount: "100000.00", status: "submitted" }]);
    await operator.requestApi("post", "/operator/loan-applications/{application_id}/approve", {
      path: { application_id: items[0]!.id },
      body: {},
    });
  });

  await test.step("the offer arrives live, and the farmer draws 60,000", async () => {
    await banking.drawLoan(login, "60000");
    await app.getButton("Bankam’a dön").click();
  });

  await expect(app.getText("₺61.250,75").first()).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
