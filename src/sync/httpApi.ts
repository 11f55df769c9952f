import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import { FORMAT, FORMAT_HEADER } from '@/src/protocol/format';
import { pullReply, pushReply, sessionReply } from '@/src/protocol/wire';

import { SyncError, type SyncApi, type SyncProblem } from './syncApi';

/** Long enough for a full page on a weak signal. */
const TIMEOUT_MS = 60_000;
const SHORT_TIMEOUT_MS = 15_000;

export const http = axios.create({ timeout: TIMEOUT_MS, maxRedirects: 0, validateStatus: null });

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
  const health = await http.request({ baseURL, url: '/health', timeout: SHORT_TIMEOUT_MS }).catch(() => null);
  return health?.data?.status === 'ok' && !confirmsGuard(health) ? 'server_outdated' : 'unreachable';
}

async function send(request: AxiosRequestConfig, expectedStatus: number): Promise<AxiosResponse> {
  const response = await http
    .request({ ...request, headers: { ...request.headers, [FORMAT_HEADER]: FORMAT } })
    .catch(async (error: unknown) => Promise.reject(new SyncError(await whyUnanswered(request, error))));
  if (response.status !== expectedStatus) throw new SyncError(refusalOf(response));
  return response;
}

/** A hotel's sign-in page also answers 200, so only a reply of the right shape counts. */
function contentOf<Reply>({ data }: AxiosResponse, shape: z.ZodMiniType<Reply>): Reply {
  const reply = shape.safeParse(data);
  if (!reply.success) throw new SyncError('foreign_reply');
  return reply.data;
}

export function httpApi(baseURL: string): SyncApi {
  const as = (token: string): AxiosRequestConfig => ({ baseURL, headers: { Authorization: `Bearer ${token}` } });
  return {
    async session(mode, secret) {
      const request = { baseURL, method: 'POST', url: '/auth/session', timeout: SHORT_TIMEOUT_MS };
      return contentOf(await send({ ...request, data: { mode, secret } }, 200), sessionReply).token;
    },
    push: async (token, records) =>
      contentOf(await send({ ...as(token), method: 'POST', url: '/sync/push', data: { records } }, 200), pushReply),
    async pull(token, since) {
      const response = await send({ ...as(token), url: '/sync/pull', params: { since } }, 200);
      const page = contentOf(response, pullReply);
      // Every sync pulls first, so nothing is pushed to such a server.
      if (!confirmsGuard(response)) throw new SyncError('server_outdated');
      return page;
    },
    async deleteFarm(token) {
      await send({ ...as(token), method: 'DELETE', url: '/farm', timeout: SHORT_TIMEOUT_MS }, 204);
    },
  };
}
