import type { components, paths } from './schema.generated';

/** The request and response types, generated from `server/openapi.json`. */
export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type BodyOption<Content> = Content extends { 'multipart/form-data': unknown }
  ? { body: FormData | (Content extends { 'application/json': infer Json } ? Json : never) }
  : {
      body: Content extends { 'application/octet-stream': unknown }
        ? ArrayBuffer
        : Content[keyof Content];
    };

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = {
  timeoutMs?: number;
  signal?: AbortSignal;
} & (ResponseBody<Method, Path> extends ArrayBuffer ? { responseType: 'arraybuffer' } : unknown) &
  (Operation<Method, Path> extends { requestBody: { content: infer Content } }
    ? BodyOption<Content>
    : unknown) &
  (Operation<Method, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : unknown);

type SuccessBody<Responses> = Responses[Exclude<keyof Responses, 'default'>] extends {
  content: infer Content;
}
  ? Content extends { 'image/*': unknown }
    ? ArrayBuffer
    : Content[keyof Content]
  : void;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses } ? SuccessBody<Responses> : never;
