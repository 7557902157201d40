import type { APIRequestContext } from "@playwright/test";

import type {
  ApiPath,
  HttpMethod,
  RequestOptions,
  ResponseBody,
} from "../../src/services/api/apiTypes";
import { API_URL } from "./environment";

// Installed by server/dev/operator_key.py.
const DEV_OPERATOR_KEY = "development-only-operator-key";

interface UntypedOptions {
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Calls `/operator/*` as the bank's systems do, typed by the OpenAPI document. */
export class OperatorClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly apiUrl = API_URL,
  ) {}

  async requestApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    options: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>> {
    const { path, query, body } = options as UntypedOptions;
    const pathname = pathTemplate.replace(/{(\w+)}/g, (_, name: string) => path?.[name] ?? "");
    const response = await this.request.fetch(this.apiUrl + pathname, {
      method,
      params: query,
      data: body,
      headers: { "X-Api-Key": DEV_OPERATOR_KEY },
      failOnStatusCode: true,
    });
    const text = await response.text();
    return JSON.parse(text || "null");
  }
}
