import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { i18n } from "../../shared/i18n/i18n";
import { ApiError } from "../../shared/utils/ApiError";
import { subscribeToUserActivity } from "../../shared/utils/userActivity";
import type { ApiPath, HttpMethod, RequestOptions, ResponseBody, Schemas } from "./apiTypes";

const REQUEST_TIMEOUT_MS = 15_000;
// A request that starts later than this after a touch was not caused by the user.
const FOREGROUND_WINDOW_MS = 5000;

interface ApiSession {
  token: string;
  onUnauthorized: () => void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  token?: string;
}

export const axiosInstance = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

let apiSession: ApiSession | null = null;
let lastActivityTime = 0;

subscribeToUserActivity(() => {
  lastActivityTime = Date.now();
});

export function setApiSession(session: ApiSession | null): void {
  apiSession = session;
}

export function getSessionToken(): string | undefined {
  return apiSession?.token;
}

/** Resolves a path from a response, such as an `imageUrl`, against the API's address. */
export function resolveApiUrl(path: string): string {
  return getDeviceAdapters().apiUrl + path;
}

function createApiError(response: AxiosResponse<Partial<Schemas["Problem"]> | null> | undefined) {
  return new ApiError({
    status: response?.status ?? null,
    code: response?.data?.code,
    detail: response?.data?.detail,
    serverTime: response?.data?.serverTime,
    retryAfterSeconds: Number(response?.headers["retry-after"]) || undefined,
  });
}

/** True for the 4xx page of a proxy or captive portal, which says nothing about our server. */
function isForeignRefusal({ status, headers }: AxiosResponse): boolean {
  return status < 500 && !String(headers["content-type"]).includes("json");
}

async function sendRequest<Data>(
  pathTemplate: string,
  { path, query, body, signal, token = apiSession?.token }: UntypedOptions,
  config: AxiosRequestConfig,
): Promise<Data> {
  const isBackground = Date.now() - lastActivityTime > FOREGROUND_WINDOW_MS;
  try {
    const response = await axiosInstance.request<Data>({
      ...config,
      baseURL: getDeviceAdapters().apiUrl,
      url: pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
        encodeURIComponent(path?.[name] ?? ""),
      ),
      params: query,
      data: body,
      signal,
      headers: {
        "Accept-Language": i18n.language,
        Authorization: token ? `Bearer ${token}` : undefined,
        "X-Background-Request": isBackground ? "1" : undefined,
      },
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (error.response && isForeignRefusal(error.response)) throw new ApiError({ status: null });
    // A 401 for an earlier session or a device token must not end the current session.
    if (error.response?.status === 401 && token === apiSession?.token) apiSession?.onUnauthorized();
    throw createApiError(error.response);
  }
}

/** Calls a route. Its path, parameters, body and response are checked against the OpenAPI types. */
export async function requestApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  options: RequestOptions<Method, Path>,
): Promise<ResponseBody<Method, Path>> {
  const data = await sendRequest(path, options as UntypedOptions, { method });
  // axios returns a body that is not JSON as text. Such a page is from a captive portal or a proxy.
  if (typeof data === "string" && data !== "") throw new ApiError({ status: null });
  return data as ResponseBody<Method, Path>;
}

export async function downloadFile<Path extends ApiPath<"get">>(
  path: Path,
  options: RequestOptions<"get", Path>,
): Promise<Uint8Array> {
  const config = { method: "get", responseType: "arraybuffer" } as const;
  return new Uint8Array(await sendRequest<ArrayBuffer>(path, options as UntypedOptions, config));
}
