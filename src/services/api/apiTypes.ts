import type { components, paths } from "./schema.generated";

export type Schemas = components["schemas"];
export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { "application/json": infer Json } }
  ? Json
  : undefined;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? {
      body: Body extends { content: { "multipart/form-data": unknown } }
        ? FormData
        : JsonContent<Body>;
    }
  : { body?: never };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, "header" | "cookie">
  : never;

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = ParameterOptions<
  paths[Path][Method]
> &
  BodyOption<paths[Path][Method]> & {
    signal?: AbortSignal;
    /** Replaces the session token. */
    token?: string;
  };

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
