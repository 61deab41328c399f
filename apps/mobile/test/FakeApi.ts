import type { Account, PushBatch, SyncRecord } from '@tidelle/api-client';
import { AxiosError, type AxiosAdapter } from 'axios';

export const TEST_ACCOUNT: Account = {
  id: 'account-1',
  email: 'maya@example.com',
  displayName: 'Maya',
  isModerator: false,
};

interface FakeRequest {
  /** Method and path, such as `GET /account`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
}

type Handler = (request: FakeRequest) => unknown;

/** A handler throws it to respond with an error body. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

/** Scripted HTTP responses for screen tests. The end-to-end tests use the real server. */
export class FakeApi {
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  /** Every pushed record in order; a pull cursor is an index into it. */
  readonly recordLog: SyncRecord[] = [];
  private readonly handlers = new Map<string, Handler>();

  constructor() {
    this.setHandler('GET /account', () => TEST_ACCOUNT);
    this.setHandler('POST /sync/push', ({ body }) => {
      const { records } = body as PushBatch;
      this.recordLog.push(...records);
      return { results: records.map(() => ({ status: 'applied' })) };
    });
    this.setHandler('GET /sync/pull', ({ query }) => ({
      records: this.recordLog.slice(Number(query.get('since'))),
      cursor: String(this.recordLog.length),
      hasMore: false,
    }));
  }

  setHandler(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  setFailure(route: string, ...failure: ConstructorParameters<typeof ApiFailure>): void {
    this.setHandler(route, () => {
      throw new ApiFailure(...failure);
    });
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const url = new URL(String(config.url));
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const request = {
      route: `${String(config.method).toUpperCase()} ${url.pathname}`,
      query: url.searchParams,
      body,
    };
    const response = { config, headers: {}, statusText: '' };
    this.requests.push(request);
    try {
      const handler = this.handlers.get(request.route);
      if (!handler) throw new ApiFailure(404, 'not_found');
      return { ...response, status: 200, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      throw new AxiosError(error.code, undefined, config, undefined, {
        ...response,
        status: error.status,
        data: error,
      });
    }
  };
}
