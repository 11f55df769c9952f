import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import { compiled } from '@/src/protocol/compiled';
import { FORMAT, FORMAT_HEADER } from '@/src/protocol/format';
import { MARK_HEADER, pullReply, pushReply, sessionReply, WENT_BACK_HEADER, type Marked } from '@/src/protocol/wire';

import { whileMoving } from './patience';
import { SyncError, type SyncApi, type SyncProblem } from './syncApi';

// Bodies come as JSON text, which axios would parse once more to check it.
export const http = axios.create({ maxRedirects: 0, validateStatus: null, transformRequest: [] });

const call = (request: AxiosRequestConfig<string>): Promise<AxiosResponse> =>
  whileMoving(request.data?.length ?? 0, (options) => http.request({ ...request, ...options }));

function refusalOf({ status, data }: AxiosResponse<{ error?: unknown } | null>): SyncProblem {
  const code = data?.error;
  if (status === 401) return code === 'farm_deleted' ? code : 'unauthorized';
  if (code === 'farm_full' || code === 'too_many_accounts' || code === 'app_outdated') return code;
  return status >= 500 || typeof code === 'string' ? 'server_error' : 'foreign_reply';
}

const confirmsGuard = ({ headers }: AxiosResponse): boolean => Number(headers[FORMAT_HEADER]) >= FORMAT;

/** A browser sends no call with the format's header to a server from before that header on another origin. */
async function whyUnanswered({ baseURL }: AxiosRequestConfig, error: unknown): Promise<SyncProblem> {
  if (!axios.isAxiosError(error) || error.code !== 'ERR_NETWORK') return 'unreachable';
  const health = await call({ baseURL, url: '/health' }).catch(() => null);
  return health?.data?.status === 'ok' && !confirmsGuard(health) ? 'server_outdated' : 'unreachable';
}

async function send(request: AxiosRequestConfig, expectedStatus: number): Promise<AxiosResponse> {
  const response = await call({ ...request, headers: { ...request.headers, [FORMAT_HEADER]: FORMAT } }).catch(
    async (error: unknown) => Promise.reject(new SyncError(await whyUnanswered(request, error))),
  );
  if (response.status !== expectedStatus) throw new SyncError(refusalOf(response));
  return response;
}

/** A hotel's sign-in page also answers 200, so only a reply of the right shape counts. */
function contentOf<Reply>({ data }: AxiosResponse, shape: z.ZodMiniType<Reply>): Reply {
  const reply = shape.safeParse(data);
  if (!reply.success) throw new SyncError('foreign_reply');
  return reply.data;
}

const marked = <Reply>(response: AxiosResponse, shape: z.ZodMiniType<Reply>): Marked<Reply> => ({
  ...contentOf(response, shape),
  mark: response.headers[MARK_HEADER] as string | undefined,
  wentBack: !!response.headers[WENT_BACK_HEADER],
});

export function httpApi(baseURL: string): SyncApi {
  const as = (token: string, mark?: string): AxiosRequestConfig => ({
    baseURL,
    headers: { Authorization: `Bearer ${token}`, [MARK_HEADER]: mark },
  });
  const post = ({ headers }: AxiosRequestConfig, url: string, body: object): Promise<AxiosResponse> => {
    const request = { baseURL, url, method: 'POST', data: JSON.stringify(body) };
    return send({ ...request, headers: { ...headers, 'Content-Type': 'application/json' } }, 200);
  };
  return {
    async check() {
      const health = await call({ baseURL, url: '/health' }).catch(() => Promise.reject(new SyncError('unreachable')));
      if (confirmsGuard(health)) return;
      throw new SyncError(health.data?.status === 'ok' ? 'server_outdated' : 'foreign_reply');
    },
    session: async (mode, secret) => contentOf(await post({}, '/auth/session', { mode, secret }), sessionReply).token,
    push: async (token, records, mark) => marked(await post(as(token, mark), '/sync/push', { records }), pushReply),
    async pull(token, since, limit, mark) {
      const response = await send({ ...as(token, mark), url: '/sync/pull', params: { since, limit } }, 200);
      const page = marked(response, compiled(pullReply));
      // Every sync pulls first, so nothing is pushed to such a server.
      if (!confirmsGuard(response)) throw new SyncError('server_outdated');
      return page;
    },
    async deleteFarm(token) {
      await send({ ...as(token), method: 'DELETE', url: '/farm' }, 204);
    },
  };
}
