import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type * as z from 'zod/mini';

import { compiled } from '@/src/protocol/compiled';
import { FORMAT, FORMAT_HEADER } from '@/src/protocol/format';
import {
  ERROR_STATUS,
  MARK_HEADER,
  pushRequest,
  sessionRequest,
  WENT_BACK_HEADER,
  WIRE_LIMITS,
} from '@/src/protocol/wire';
import type { ErrorCode, Marked } from '@/src/protocol/wire';

import type { Accounts } from './accounts';
import { Refusal } from './refusal';
import type { Caller, SealedRecords } from './sealedRecords';
import { clientAddress } from './signUpLimit';

interface Env {
  Bindings: HttpBindings;
  Variables: { token: string; farm: number };
}

interface Parts {
  accounts: Accounts;
  records: SealedRecords;
  countSignUp: (address: string) => void;
  proxies: number;
  hasRoom: () => Promise<boolean>;
}

const API_PATHS = ['/auth/*', '/sync/*', '/farm', '/health'];

function refuse(code: ErrorCode): never {
  throw new Refusal(code);
}

const atMost = (maxSize: number): MiddlewareHandler => bodyLimit({ maxSize, onError: () => refuse('too_large') });
const readJson = (context: Context): Promise<unknown> => context.req.json().catch(() => refuse('malformed'));
const checked = <T>(schema: z.ZodMiniType<T>, body: unknown): T => schema.safeParse(body).data ?? refuse('malformed');

const numberIn = (text: string | undefined, pattern: RegExp): number =>
  pattern.test(text ?? '') ? Number(text) : refuse('malformed');

const COUNT = /^[1-9]\d{0,3}$/;

const callerOf = (context: Context<Env>): Caller => ({
  farm: context.get('farm'),
  format: numberIn(context.req.header(FORMAT_HEADER) ?? '1', COUNT),
  mark: context.req.header(MARK_HEADER),
});

function marked(context: Context, { mark, wentBack, ...body }: Marked<object>): Response {
  context.header(MARK_HEADER, mark);
  if (wentBack) context.header(WENT_BACK_HEADER, 'true');
  return context.json(body);
}

export function createApi({ accounts, records, countSignUp, proxies, hasRoom }: Parts): Hono<Env> {
  const api = new Hono<Env>();

  const signedIn: MiddlewareHandler<Env> = (context, next) => {
    const token = /^Bearer (\S+)$/i.exec(context.req.header('authorization') ?? '')?.[1] ?? refuse('unauthorized');
    context.set('token', token);
    context.set('farm', accounts.farmOf(token));
    return next();
  };

  // There are no cookies, so a page from another origin can do nothing without the sync code.
  const anyOrigin = cors({
    allowHeaders: ['authorization', 'content-type', FORMAT_HEADER, MARK_HEADER],
    exposeHeaders: [FORMAT_HEADER, MARK_HEADER, WENT_BACK_HEADER],
    maxAge: 7200,
  });
  for (const path of API_PATHS) {
    api.use(path, anyOrigin, (context, next) => {
      context.header('cache-control', 'no-store');
      context.header(FORMAT_HEADER, String(FORMAT));
      return next();
    });
  }

  api.get('/health', async (context) =>
    (await hasRoom()) ? context.json({ status: 'ok' }) : context.json({ status: 'disk_full' }, 503),
  );

  api.post('/auth/session', atMost(1024), async (context) => {
    const { mode, secret } = checked(sessionRequest, await readJson(context));
    const address = clientAddress(
      context.env.incoming.socket.remoteAddress ?? '',
      context.req.header('x-forwarded-for'),
      proxies,
    );
    return context.json({ token: accounts.signIn(mode, secret, () => countSignUp(address)) });
  });

  api.post('/sync/push', signedIn, atMost(WIRE_LIMITS.bytesPerCall), async (context) => {
    const body = (await readJson(context)) as { records?: unknown } | null;
    // Before the schema, which would go through every one of a million empty records.
    if (Array.isArray(body?.records) && body.records.length > WIRE_LIMITS.recordsPerCall) refuse('too_large');
    const pushed = checked(compiled(pushRequest), body).records;
    if (pushed.some(({ payload }) => payload.length > WIRE_LIMITS.payloadLength)) refuse('too_large');
    return marked(context, records.push(callerOf(context), pushed));
  });

  api.get('/sync/pull', signedIn, (context) => {
    const { since, limit } = context.req.query();
    const most = Math.min(WIRE_LIMITS.recordsPerCall, limit === undefined ? Infinity : numberIn(limit, COUNT));
    return marked(context, records.pull(callerOf(context), numberIn(since, /^\d{1,15}$/), most));
  });

  api.delete('/farm', signedIn, async (context) => {
    await accounts.remove(context.get('token'));
    return context.body(null, 204);
  });

  for (const path of API_PATHS) api.all(path, () => refuse('not_found'));

  return api.onError((error, context) => {
    const code = error instanceof Refusal ? error.code : 'server_error';
    // No address and no body is ever logged.
    if (!(error instanceof Refusal))
      console.error(`${context.req.method} ${context.req.routePath} failed: ${error.message}`);
    return context.json({ error: code }, ERROR_STATUS[code]);
  });
}
