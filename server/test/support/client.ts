import {
  ROUTES,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
  type WireError,
} from '@hereabouts/contract';

/** A refusal, over HTTP or in an acknowledgement. Its fields are those of the error on the wire. */
export type Failure = Error & WireError & { status?: number };

export const failure = (error: WireError, status?: number): Failure =>
  Object.assign(new Error(error.message), error, { status });

export type Call = <Name extends RouteName>(
  name: Name,
  input?: Partial<RouteInput<Routes[Name]>>,
) => Promise<RouteReply<Routes[Name]>>;

type Parts = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

/** Makes the request for a route of the contract. */
export function request(
  url: string,
  name: RouteName,
  input: unknown = {},
  headers: Record<string, string> = {},
): Promise<Response> {
  const route: Route = ROUTES[name];
  const { params = {}, query = {}, body } = input as Parts;
  const path = route.path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(params[key])));
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([key, value]) => (value === undefined ? [] : [[key, String(value)]])),
  );
  return fetch(`${url}${path}${search.size > 0 ? `?${search}` : ''}`, {
    method: route.method,
    headers: { 'content-type': route.upload ? 'application/octet-stream' : 'application/json', ...headers },
    body: route.upload ? (body as BodyInit) : JSON.stringify(body),
  });
}

/** Calls routes as one client. A refusal rejects with a `Failure`. */
export function httpClient(
  url: () => string,
  token: () => string | undefined = () => undefined,
  onBody?: (text: string) => void,
): Call {
  return async (name, input) => {
    const response = await request(url(), name, input, token() ? { authorization: `Bearer ${token()}` } : {});
    const text = await response.text();
    onBody?.(text);
    if (!response.ok) throw failure(JSON.parse(text).error, response.status);
    return JSON.parse(text);
  };
}

/** The error that a call was refused with. Fails if it was not refused. */
export const refusal = (attempt: Promise<unknown>): Promise<Failure> =>
  attempt.then(
    (result) => Promise.reject(new Error(`Expected a refusal, but got ${JSON.stringify(result)}`)),
    (error: Failure) => (error.code ? error : Promise.reject(error)),
  );

/** 'ok', or the code that a call was refused with. */
export const outcome = (attempt: Promise<unknown>): Promise<string> =>
  attempt.then(
    () => 'ok',
    (error: Failure) => error.code ?? Promise.reject(error),
  );
