import type { components, paths } from './schema.generated';

/** A named schema of openapi.yaml, such as `Schema<'Profile'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.yaml that define `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Part> = Part extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type PathOptions<Operation> = Operation extends { parameters: { path: infer Values } }
  ? { path: Values }
  : unknown;

type QueryOptions<Operation> = Operation extends { parameters: { query?: infer Values } }
  ? { query?: Values }
  : unknown;

type BodyOptions<Operation> = Operation extends { requestBody: infer Body }
  ? { body: Body extends { content: { 'application/json': infer Json } } ? Json : FormData }
  : unknown;

/** The path parameters, query and body that an operation takes. */
export type RequestOptions<Operation> = PathOptions<Operation> &
  QueryOptions<Operation> &
  BodyOptions<Operation>;

/** The options are optional for an operation that requires none. */
export type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

/** The body of an operation's successful response. */
export type SuccessReply<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** A request as plain data, which the EditQueue can store. */
export type ApiRequest<Reply = unknown> = {
  method: HttpMethod;
  url: string;
  query?: object;
  body?: object;
  /** Never set: it carries the reply's type to `sendRequest`. */
  replyType?: Reply;
};

/** Describes a call to an operation of openapi.yaml, checked against its types. */
export function buildRequest<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  ...[options]: RequestArguments<paths[Path][Method]>
): ApiRequest<SuccessReply<paths[Path][Method]>> {
  const { path, query, body } = (options ?? {}) as {
    path?: Record<string, string | number>;
    query?: object;
    body?: object;
  };
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path?.[name])),
  );
  return { method, url, query, body };
}
