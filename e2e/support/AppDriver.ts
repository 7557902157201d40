import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { ModuleId } from "../../src/shared/navigation/moduleIds";
import type { FieldDetailTab, TabParamList } from "../../src/shared/navigation/routes";

export interface Login {
  nationalId: string;
  password: string;
  phone: string;
}

/** The steps that many tests share, taken as a farmer takes them. */
export class AppDriver {
  readonly apiUrl: string;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly apiPort: number,
  ) {
    this.apiUrl = `http://127.0.0.1:${apiPort}`;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Ignores the screens below the current one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    const onCurrentScreen = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(onCurrentScreen);
  }

  getInput(label: string): Locator {
    return this.page.getByRole("textbox", { name: label, exact: true });
  }

  async openApp(): Promise<void> {
    await this.page.goto(`/?apiPort=${this.apiPort}`);
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.page.getByRole("tab", { name: this.t(`common.tabs.${name}`) }).click();
  }

  /** Opens a module from its tile on Home. */
  async openModule(moduleId: ModuleId): Promise<void> {
    await this.openTab("Home");
    await this.getButton(new RegExp(`^${this.t(`common.modules.${moduleId}`)}( \\(.*)?$`)).click();
  }

  async openField(name: string, tab: FieldDetailTab): Promise<void> {
    await this.openTab("Fields");
    await this.page.getByRole("button", { name }).click();
    await this.page.getByRole("tab", { name: this.t(`fieldDetail.tabs.${tab}`) }).click();
  }

  async goBack(): Promise<void> {
    await this.getButton(this.t("common.back")).click();
  }

  async createFarmer(scenario: "minimal" | "populated"): Promise<Login> {
    const response = await this.page.request.post(`${this.apiUrl}/dev/farmers`, {
      data: { scenario },
      failOnStatusCode: true,
    });
    return response.json();
  }

  async submitCredentials({ nationalId, password }: Login): Promise<void> {
    await this.getInput(this.t("auth.nationalId")).fill(nationalId);
    await this.getInput(this.t("auth.password")).fill(password);
    await this.getButton(this.t("common.signIn")).click();
  }

  async enterSmsCode({ phone }: Login): Promise<void> {
    const codeInput = this.getInput(this.t("common.smsCode.label"));
    await codeInput.waitFor();
    const response = await this.page.request.get(`${this.apiUrl}/dev/sms`, { params: { phone } });
    await codeInput.fill((await response.json()).code);
  }

  /** Signs in from the Sign-in screen. */
  async completeSignIn(login: Login): Promise<void> {
    await this.submitCredentials(login);
    await this.enterSmsCode(login);
    await expect(this.getInput(this.t("common.smsCode.label"))).toBeHidden();
  }

  /** Opens the app and signs in as a new farmer, ending on Home. */
  async signInNewFarmer(scenario: "minimal" | "populated"): Promise<Login> {
    const login = await this.createFarmer(scenario);
    await this.openApp();
    await this.openTab("Fields");
    await this.completeSignIn(login);
    return login;
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Replaces the answers of the API paths that match `pathPattern`, until `restoreApi`. */
  async interceptApi(
    pathPattern: RegExp,
    reply: "noResponse" | "serverError" | "networkError" | { json: unknown },
  ): Promise<void> {
    await this.page.route(
      (url) => url.origin === this.apiUrl && pathPattern.test(url.pathname),
      async (route) => {
        if (reply === "noResponse") return;
        if (reply === "networkError") return route.abort();
        if (reply === "serverError") return route.fulfill({ status: 503, json: {} });
        return route.fulfill({ contentType: "application/json", body: JSON.stringify(reply.json) });
      },
    );
  }

  async restoreApi(): Promise<void> {
    await this.page.unrouteAll({ behavior: "ignoreErrors" });
  }
}
