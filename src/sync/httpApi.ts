import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import { pullReply, pushReply, sessionReply } from '@/src/protocol/wire';

import { SyncError, type SyncApi, type SyncProblem } from './syncApi';

/** Long enough for a full page on a weak signal. */
const TIMEOUT_MS = 60_000;
const SHORT_TIMEOUT_MS = 15_000;

export const http = axios.create({ timeout: TIMEOUT_MS, maxRedirects: 0, validateStatus: null });

function refusalOf({ status, data }: AxiosResponse<{ error?: unknown } | null>): SyncProblem {
  const code = data?.error;
  if (status === 401) return code === 'farm_deleted' ? code : 'unauthorized';
  if (code === 'farm_full' || code === 'too_many_accounts') return code;
  return status >= 500 || typeof code === 'string' ? 'server_error' : 'foreign_reply';
}

async function send(request: AxiosRequestConfig, expectedStatus: number): Promise<unknown> {
  const response = await http.request(request).catch(() => null);
  if (!response) throw new SyncError('unreachable');
  if (response.status !== expectedStatus) throw new SyncError(refusalOf(response));
  return response.data;
}

/** A hotel's sign-in page also answers 200, so only a reply of the right shape counts. */
async function call<Reply>(request: AxiosRequestConfig, shape: z.ZodMiniType<Reply>): Promise<Reply> {
  const reply = shape.safeParse(await send(request, 200));
  if (!reply.success) throw new SyncError('foreign_reply');
  return reply.data;
}

export function httpApi(baseURL: string): SyncApi {
  const as = (token: string): AxiosRequestConfig => ({ baseURL, headers: { Authorization: `Bearer ${token}` } });
  return {
    session: async (mode, secret) =>
      (
        await call(
          { baseURL, method: 'POST', url: '/auth/session', data: { mode, secret }, timeout: SHORT_TIMEOUT_MS },
          sessionReply,
        )
      ).token,
    push: (token, records) => call({ ...as(token), method: 'POST', url: '/sync/push', data: { records } }, pushReply),
    pull: (token, since) => call({ ...as(token), url: '/sync/pull', params: { since } }, pullReply),
    async deleteFarm(token) {
      await send({ ...as(token), method: 'DELETE', url: '/farm', timeout: SHORT_TIMEOUT_MS }, 204);
    },
  };
}
