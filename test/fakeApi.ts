import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import { axiosInstance } from "../src/services/api/apiClient";
import type { ApiPath, HttpMethod, ResponseBody } from "../src/services/api/apiTypes";

export interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
}

interface Problem {
  status: number;
  code?: string;
  detail?: string;
  retryAfterSeconds?: number;
  contentType?: string;
}

type Reply = Pick<AxiosResponse, "status" | "data" | "headers"> | "timeout";
type BodyFactory<Body> = (request: RecordedRequest) => Body | Promise<Body>;

function matchesRoute(request: RecordedRequest, method: string, pathTemplate: string): boolean {
  const pattern = new RegExp(`^${pathTemplate.replace(/{\w+}/g, "[^/]+")}$`);
  return request.method === method && pattern.test(request.url);
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/** Replaces the network under axios. The newest reply for a route wins; other routes time out. */
export function createFakeApi() {
  const routes: { method: string; path: string; getReply: BodyFactory<Reply> }[] = [];
  const requests: RecordedRequest[] = [];

  axiosInstance.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      method: config.method ?? "get",
      url: config.url ?? "",
      query: config.params ?? {},
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const route = routes.findLast(({ method, path }) => matchesRoute(request, method, path));
    const reply = (await route?.getReply(request)) ?? "timeout";
    if (reply === "timeout") throw new AxiosError("timeout", AxiosError.ECONNABORTED, config);
    const response = { ...reply, statusText: "", config };
    if (reply.status >= 400) throw new AxiosError("failed", undefined, config, null, response);
    return response;
  };

  return {
    setResponse<Method extends HttpMethod, Path extends ApiPath<Method>>(
      method: Method,
      path: Path,
      body: ResponseBody<Method, Path> | BodyFactory<ResponseBody<Method, Path>>,
    ) {
      const getReply = async (request: RecordedRequest) => {
        const data = body instanceof Function ? await body(request) : body;
        return { status: 200, data, headers: {} };
      };
      routes.push({ method, path, getReply });
    },
    setProblem<Method extends HttpMethod>(method: Method, path: ApiPath<Method>, problem: Problem) {
      const headers = {
        "content-type": problem.contentType ?? "application/problem+json",
        "retry-after": problem.retryAfterSeconds?.toString(),
      };
      routes.push({
        method,
        path,
        getReply: () => ({ status: problem.status, data: problem, headers }),
      });
    },
    simulateTimeout<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
      routes.push({ method, path, getReply: () => "timeout" });
    },
    listRequests<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
      return requests.filter((request) => matchesRoute(request, method, path));
    },
  };
}
