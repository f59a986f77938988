import { isErrorCode } from '@tezgah/domain';
import {
  create as createAxios,
  isAxiosError,
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { AppError, type AppErrorCode } from '../errors';
import type { SessionStore } from './sessionStore';
import type { ApiPath, HttpMethod, RequestOptions, ResponseBody, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  apiUrl: string;
  sessionStore: SessionStore;
  /** Called when the server refuses the refresh token. */
  onSessionExpired: () => void;
  /** The transport; axios picks the platform's own by default. */
  httpAdapter?: AxiosAdapter;
}

interface Request {
  method: HttpMethod;
  url: string;
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  responseType?: 'arraybuffer';
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** A request for a file receives even its JSON error as bytes. */
function getErrorBody({
  data,
  headers,
  config,
}: AxiosResponse): Partial<Schemas['Error']> | undefined {
  const isEncodedJson =
    config?.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(new Uint8Array(data))) : data;
}

function getFailureCode({ code, response }: AxiosError): AppErrorCode {
  if (!response) return code === 'ETIMEDOUT' ? 'timeout' : 'network_unavailable';
  const serverCode = getErrorBody(response)?.code;
  if (isErrorCode(serverCode)) return serverCode;
  if (response.status === 401) return 'unauthorized';
  return response.status === 429 ? 'rate_limited' : 'internal_error';
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof AppError && error.code === 'unauthorized';
}

/** The app's only HTTP client. Every failure is an `AppError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.http = createAxios({
      baseURL: options.apiUrl,
      adapter: options.httpAdapter,
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Calls an operation of the OpenAPI file. An expired access token is refreshed once. */
  async request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    url: Path,
    options: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>> {
    const request: Request = { ...options, method, url };
    try {
      return await this.sendRequest(request);
    } catch (error) {
      const session = this.options.sessionStore.getSession();
      if (!session || !isUnauthorized(error)) throw error;
      this.pendingRefresh ??= this.refreshSession(session.refreshToken);
      await this.pendingRefresh;
      return this.sendRequest(request);
    }
  }

  private async refreshSession(refreshToken: string): Promise<void> {
    const { sessionStore, onSessionExpired } = this.options;
    // The user can sign out while the request is under way.
    const isSessionCurrent = (): boolean =>
      sessionStore.getSession()?.refreshToken === refreshToken;
    try {
      const body: Schemas['RefreshRequest'] = { refreshToken };
      const session = await this.sendRequest<Schemas['Session']>({
        method: 'post',
        url: '/auth/refresh',
        body,
      });
      if (!isSessionCurrent())
        throw new AppError('unauthorized', 'the session ended during its refresh');
      await sessionStore.saveSession(session);
    } catch (error) {
      if (isUnauthorized(error) && isSessionCurrent()) onSessionExpired();
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }

  private async sendRequest<Body>(request: Request): Promise<Body> {
    const { method, url, path = {} } = request;
    const accessToken = this.options.sessionStore.getSession()?.accessToken;
    try {
      const response = await this.http.request<Body>({
        method,
        url: url.replace(/\{(\w+)\}/g, (_match, name: string) =>
          encodeURIComponent(path[name] ?? ''),
        ),
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        signal: request.signal,
        responseType: request.responseType,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(request.body instanceof ArrayBuffer && {
            'Content-Type': 'application/octet-stream',
          }),
        },
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      throw new AppError(getFailureCode(error), `${method} ${url} failed: ${error.message}`);
    }
  }
}
