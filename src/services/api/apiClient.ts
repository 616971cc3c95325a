import { create as createAxios } from 'axios';

import { AppError, classifyError, type ErrorCode } from '@/services/errors';
import { runWithTimeout } from '@/services/runWithTimeout';
import type { paths } from '@/types/api.generated';

const API_TIMEOUT_MS = 10_000;
/** For requests that cover a whole account, which can hold years of purchases. */
export const ACCOUNT_TIMEOUT_MS = 60_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Body> = { content: { 'application/json': Body } };

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type RequestInput<Endpoint> = (Endpoint extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Endpoint extends { requestBody?: never }
    ? { body?: never }
    : Endpoint extends { requestBody?: Json<infer Body> }
      ? { body: Body }
      : never);

type ResponseBody<Endpoint> = Endpoint extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends Json<infer Body>
    ? Body
    : void
  : never;

/** A request function whose paths, parameters and bodies come from the OpenAPI file. */
type TypedRequest<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  input: RequestInput<paths[Path][M]> & { timeoutMs?: number },
) => Promise<ResponseBody<paths[Path][M]>>;

export type ApiClient = { [M in Method]: TypedRequest<M> };

export type SessionEndReason = 'session_expired' | 'account_deleted';

export function isSessionEndReason(code: ErrorCode): code is SessionEndReason {
  return code === 'session_expired' || code === 'account_deleted';
}

export interface Authentication {
  token: string;
  onSessionEnd?(reason: SessionEndReason): void;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
}

interface UntypedInput {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

function fillPath(template: string, parameters: Record<string, string> = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

/** A client is bound to one token, so a request can never be sent as another user. */
export function createApiClient(apiUrl: string, authentication?: Authentication): ApiClient {
  const http = createAxios({
    baseURL: apiUrl,
    headers: authentication && { Authorization: `Bearer ${authentication.token}` },
  });

  async function sendRequest(method: Method, template: string, input: UntypedInput) {
    const url = fillPath(template, input.path);
    const { query: params, body: data, timeoutMs = API_TIMEOUT_MS } = input;
    try {
      const response = await runWithTimeout(
        (signal) => http.request({ method, url, params, data, signal }),
        timeoutMs,
        authentication?.signal,
      );
      if (typeof response.data === 'string' && response.data.trim() !== '') {
        throw new AppError('server_unavailable', `${method} ${template} did not return JSON`);
      }
      return response.data;
    } catch (error) {
      const code = classifyError(error);
      if (isSessionEndReason(code)) authentication?.onSessionEnd?.(code);
      throw error;
    }
  }

  const bindMethod = (method: Method) => (template: string, input: object) =>
    sendRequest(method, template, input);

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
