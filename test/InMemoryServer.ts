import {AxiosError, type AxiosAdapter} from 'axios';

export interface ReceivedRequest {
  /** The method and path, such as `POST /visits`. */
  route: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  authorization: unknown;
}

/** `unreachable` and `timeout` fail the request without a response. */
export type Reply =
  {status?: number; body?: unknown; headers?: Record<string, string>} | 'unreachable' | 'timeout';

type Handler = (request: ReceivedRequest) => Reply | Promise<Reply>;

export function buildErrorReply(status: number, code: string, extraFields: object = {}): Reply {
  return {status, body: {code, detail: code, ...extraFields}};
}

export function buildDelayedReply(reply: Reply, delayMs: number) {
  return () => new Promise<Reply>(resolve => setTimeout(() => resolve(reply), delayMs));
}

/** An axios adapter that serves `rowsByResource` and scripted replies. It has no business rules. */
export class InMemoryServer {
  isReachable = true;
  readonly requests: ReceivedRequest[] = [];
  private readonly handlersByRoute = new Map<string, Handler>();

  constructor(readonly rowsByResource: Record<string, {id: string}[]> = {}) {}

  /** `route` may hold `:id` in place of the row id. */
  setReply(route: string, reply: Reply | Handler) {
    this.handlersByRoute.set(route, typeof reply === 'function' ? reply : () => reply);
  }

  clearRequests() {
    this.requests.length = 0;
  }

  listBodies(route: string) {
    return this.requests.filter(request => matchesRoute(request, route)).map(({body}) => body);
  }

  adapter: AxiosAdapter = async config => {
    const reply = await this.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    });
    if (typeof reply === 'string') {
      throw new AxiosError(
        reply,
        reply === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK,
      );
    }
    const {status = 200, body = null, headers = {}} = reply;
    const response = {
      status,
      statusText: '',
      data: JSON.parse(JSON.stringify(body)),
      headers,
      config,
    };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private handleRequest(request: ReceivedRequest) {
    if (!this.isReachable) {
      return 'unreachable';
    }
    this.requests.push(request);
    const match = [...this.handlersByRoute].find(([route]) => matchesRoute(request, route));
    return match ? match[1](request) : this.serveRows(request);
  }

  private serveRows({route}: ReceivedRequest): Reply {
    const [, resource, id] = /^GET \/([\w-]+)(?:\/([\w-]+))?$/.exec(route) ?? [];
    const rows = this.rowsByResource[resource ?? ''] ?? [];
    if (resource && !id) {
      return {body: {results: rows, next: null}};
    }
    const row = rows.find(candidate => candidate.id === id);
    return row ? {body: row} : buildErrorReply(404, 'not_found');
  }
}

function matchesRoute(request: ReceivedRequest, route: string) {
  return new RegExp(`^${route.replace(':id', '[^/]+')}$`).test(request.route);
}
