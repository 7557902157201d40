import { computeCenter } from "../src/shared/utils/geometry";
import type { Login } from "./support/AppDriver";
import {
  buildParcel,
  FieldsDriver,
  readMapBounds,
  RECTANGLE,
  SELF_INTERSECTING_RING,
} from "./support/fields";
import { expect, test } from "./support/fixtures";

const LIVE_AREA = /^[\d,]+ ha \([\d,]+ dekar\)$/;

let fields: FieldsDriver;
let login: Login;

test.beforeEach(async ({ app, page, t }) => {
  fields = new FieldsDriver(app, page, t);
  login = await app.signInNewFarmer("minimal");
});

test("acceptance 4: the first field appears with its computed area", async ({ app, page }) => {
  await app.openTab("Fields");
  await expect(app.getText("İlk tarlanızı ekleyin")).toBeVisible();
  await fields.openNewField();
  await fields.tapMap(RECTANGLE);
  const upload = page.waitForResponse((response) => response.request().method() === "PUT");

  await fields.saveDrawing("Dere Kenarı");

  const { areaHa, polygon } = await (await upload).json();
  expect(polygon).toHaveLength(4);
  await expect(fields.getCard("Dere Kenarı")).toContainText(
    `${areaHa.toFixed(1).replace(".", ",")} ha`,
  );
  await expect(app.getText("İlk tarlanızı ekleyin")).toBeHidden();
});

test("acceptance 5: a self-intersecting polygon is blocked with a message", async ({
  app,
  page,
}) => {
  await fields.openNewField();

  await fields.tapMap(SELF_INTERSECTING_RING);

  await expect(page.getByRole("alert")).toContainText("Sınır çizgileri birbirini kesiyor.");
  await expect(app.getButton("Devam et")).toBeDisabled();
});

test("dragging a corner changes the area, and undo restores it", async ({ app, page }) => {
  await fields.openNewField();
  await fields.tapMap(RECTANGLE);
  await fields.getCorner(4).waitFor();
  const area = await app.getText(LIVE_AREA).innerText();

  await fields.getCorner(1).hover();
  await page.mouse.down();
  await page.mouse.move(30, 220, { steps: 5 });
  await page.mouse.up();
  await expect(app.getText(LIVE_AREA)).not.toHaveText(area);
  await page.getByRole("button", { name: "Geri al" }).click();

  await expect(app.getText(LIVE_AREA)).toHaveText(area);
});

test("the map of a first field starts on the phone's location", async ({ context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 38.25, longitude: 33.1 });

  await fields.openNewField();

  await expect
    .poll(async () => computeCenter(await readMapBounds(fields.getMap())))
    .toEqual({ lat: expect.closeTo(38.25, 3), lng: expect.closeTo(33.1, 3) });
});

test("the draft survives a session expiry and a new sign-in", async ({ app, page }) => {
  const syncRequest = page.waitForRequest(/\/sync\/changes/);
  await page.reload();
  const authorization = (await (await syncRequest).headerValue("authorization"))!;
  await fields.openNewField();
  await fields.tapMap(RECTANGLE);
  await fields.pressContinue();
  await app.getInput("Tarla adı").fill("Dere Kenarı");

  // The session ends on the server, and the sync after a reconnection receives the 401.
  await page.request.post(`${app.apiUrl}/auth/logout`, {
    headers: { authorization },
    failOnStatusCode: true,
  });
  await app.setOffline(true);
  await app.setOffline(false);
  await app.completeSignIn(login);

  await expect(app.getInput("Tarla adı")).toHaveValue("Dere Kenarı");
  await expect(app.getText("Alan · 4 köşe")).toBeVisible();
});

test("the drawing survives a restart", async ({ app, page }) => {
  await fields.openNewField();
  await fields.tapMap(RECTANGLE.slice(0, 1));
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes("draft/field")),
  );

  await page.reload();
  await fields.openNewField();

  await expect(app.getText("Alan · 1 köşe")).toBeVisible();
});

test("a field saved offline is pending until the connection returns", async ({ app }) => {
  await fields.openNewField();
  await fields.tapMap(RECTANGLE);
  await app.setOffline(true);
  await fields.saveDrawing("Dere Kenarı");
  await expect(fields.getCard("Dere Kenarı")).toContainText("Eşitlenecek");

  await app.setOffline(false);

  await expect(fields.getCard("Dere Kenarı")).not.toContainText("Eşitlenecek");
});

test("an edited field shows its new name, and a deleted one disappears", async ({ app }) => {
  await fields.openNewField();
  await fields.tapMap(RECTANGLE);
  await fields.saveDrawing("Dere Kenarı");

  await fields.openEditor("Dere Kenarı");
  await app.getInput("Tarla adı").fill("Çay Kenarı");
  await fields.saveField();
  await app.goBack();
  await fields.openEditor("Çay Kenarı");
  await app.getButton("Tarlayı sil").click();
  await app.getButton("Sil").click();

  await expect(app.getText("İlk tarlanızı ekleyin")).toBeVisible();
});

test("the chosen parcels of a file become fields", async ({ app, page }) => {
  await fields.openImport();
  await fields.chooseFeatures([
    buildParcel(0),
    buildParcel(1),
    buildParcel(2),
    buildParcel(3, 0.0001),
  ]);
  await expect(app.getText("Tarla en az 0,05 ha (500 m²) olmalı.")).toBeVisible();

  await page.getByRole("checkbox", { name: "Karakaya 112/2" }).click();
  await fields.pressContinue();
  await fields.chooseCultivation();
  await app.getButton("2 tarlayı kaydet").click();

  await expect(fields.getCard("Karakaya")).toContainText(["112/1", "112/3"]);
  await expect(app.getText("2 tarla · 7,8 ha (78 dekar)")).toBeVisible();
  await expect(app.getText("Eşitlenecek")).toHaveCount(0);
});
