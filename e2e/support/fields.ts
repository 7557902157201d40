import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Bounds } from "../../src/shared/utils/geometry";
import type { AppDriver } from "./AppDriver";

/** A position on the map, as fractions of its width and height. */
type MapPoint = [x: number, y: number];

export const RECTANGLE: MapPoint[] = [
  [0.2, 0.35],
  [0.8, 0.35],
  [0.8, 0.65],
  [0.2, 0.65],
];
export const SELF_INTERSECTING_RING: MapPoint[] = [
  [0.2, 0.35],
  [0.8, 0.65],
  [0.8, 0.35],
  [0.2, 0.65],
];

/** Returns a GeoJSON feature of a square near Konya, `index` squares east of the first. */
export function buildParcel(index: number, sideDegrees = 0.002) {
  const [west, south] = [32.7 + (index % 8) * 0.0025, 37.8 + Math.floor(index / 8) * 0.0025];
  const [east, north] = [west + sideDegrees, south + sideDegrees];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: "Feature",
    properties: { Mahalle: "Karakaya", Ada: "112", ParselNo: String(index + 1) },
    geometry: { type: "Polygon", coordinates: [ring] },
  };
}

export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = "16px";
    element.scrollIntoView({ block: "start" });
  });
}

export async function readMapBounds(map: Locator): Promise<Bounds> {
  return JSON.parse((await map.getAttribute("data-bounds")) ?? "null");
}

/** The steps on My Fields, the field editor and the boundary import. */
export class FieldsDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  getCard(name: string) {
    return this.page.getByRole("button", { name });
  }

  getCorner(number: number) {
    return this.app.getButton(this.t("fields.boundary.corner", { number }));
  }

  async openNewField(): Promise<void> {
    await this.app.openTab("Fields");
    await this.app.getButton(this.t("fields.addField")).click();
  }

  async openEditor(name: string): Promise<void> {
    await this.app.openTab("Fields");
    await this.getCard(name).click();
    await this.app.getButton(this.t("fieldDetail.editField")).click();
  }

  async tapMap(points: MapPoint[]): Promise<void> {
    await this.getMap().locator("canvas").waitFor();
    const { width, height } = (await this.getMap().boundingBox())!;
    for (const [x, y] of points) {
      await this.getMap().click({ position: { x: x * width, y: y * height } });
    }
  }

  async pressContinue(): Promise<void> {
    await this.app.getButton(this.t("common.continue")).click();
  }

  async chooseCultivation(): Promise<void> {
    const { app, page, t } = this;
    await app.getButton(`${t("fields.details.crop")}: ${t("common.select")}`).click();
    await page.getByRole("radio", { name: t("crops.names.wheat") }).click();
    await page.getByRole("radio", { name: t("fields.irrigationTypes.sprinkler") }).click();
  }

  async saveField(): Promise<void> {
    const button = this.app.getButton(this.t("fields.details.save"));
    await button.click();
    await expect(button).toBeHidden();
  }

  /** Completes the second step of a drawn field. */
  async saveDrawing(name: string): Promise<void> {
    await this.pressContinue();
    await this.app.getInput(this.t("fields.details.name")).fill(name);
    await this.chooseCultivation();
    await this.saveField();
  }

  async openImport(): Promise<void> {
    await this.app.openTab("Fields");
    await this.page.getByRole("button", { name: this.t("fields.importFile") }).click();
  }

  async chooseFile(content: string): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.app.getButton(this.t("fieldImport.chooseFile")).click();
    const file = {
      name: "Parsel 112.json",
      mimeType: "application/json",
      buffer: Buffer.from(content),
    };
    await (await fileChooser).setFiles(file);
  }

  chooseFeatures(features: object[]): Promise<void> {
    return this.chooseFile(JSON.stringify({ type: "FeatureCollection", features }));
  }

  getMap() {
    return this.page.getByRole("group", { name: this.t("fields.boundary.map") }).getByTestId("map");
  }
}
