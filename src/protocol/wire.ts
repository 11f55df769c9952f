import * as z from 'zod/mini';

// All that the app and the server share. docs/sync.md explains it.

export const WIRE_LIMITS = {
  recordsPerCall: 2000,
  bytesPerCall: 4_000_000,
  payloadLength: 8192,
  recordsPerFarm: 500_000,
} as const;

export const sessionRequest = z.object({
  mode: z.enum(['create', 'join']),
  secret: z.string().check(z.regex(/^[0-9a-f]{64}$/i)),
});
export const sessionReply = z.object({ token: z.string().check(z.minLength(1)) });

const sealedRecord = z.object({
  id: z.string().check(z.minLength(1), z.maxLength(128)),
  updatedAt: z.iso.datetime({ offset: true }).check(z.maxLength(40)),
  deleted: z.boolean(),
  payload: z.string().check(z.regex(/^[A-Za-z0-9+/]*={0,2}$/)),
});

export const pushRequest = z.object({ records: z.array(sealedRecord) });

/** `before` and `next` are the farm's last stamp before and after this push. */
export const pushReply = z.object({ before: z.int(), next: z.int(), generation: z.string() });

export const pullReply = z.object({
  // A record that is not what it should be fails to open, and is set aside without holding up the rest.
  records: z.array(z.object({ id: z.string(), updatedAt: z.string(), deleted: z.boolean(), payload: z.string() })),
  next: z.int(),
  more: z.boolean(),
  generation: z.string(),
});

export type SessionMode = z.output<typeof sessionRequest>['mode'];
export type SealedRecord = z.output<typeof sealedRecord>;
export type PushReply = z.output<typeof pushReply>;
export type PullReply = z.output<typeof pullReply>;

/** A call shows the last mark that the device was given here, and the reply gives the farm's latest. */
export const MARK_HEADER = 'pasture-mark';
/** In a reply if the server does not know the mark: it has gone back to an earlier state. */
export const WENT_BACK_HEADER = 'pasture-went-back';

/** A reply with what its headers say. */
export type Marked<Reply> = Reply & { mark?: string; wentBack?: boolean };

export const ERROR_STATUS = {
  malformed: 400,
  unauthorized: 401,
  farm_deleted: 401,
  not_found: 404,
  // Not a 401, which format 1 takes for a missing account.
  app_outdated: 409,
  too_large: 413,
  farm_full: 413,
  too_many_accounts: 429,
  server_error: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

const FIELD_NAMES_LENGTH = 120;

/** No less than the record takes in a request or reply. */
export const wireSize = ({ id, payload }: SealedRecord): number => payload.length + 6 * id.length + FIELD_NAMES_LENGTH;
