import * as logger from 'firebase-functions/logger';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import Joi from 'joi';
import { Failure } from '../../src/domain/failure';
import { displayNameSchema } from '../../src/domain/inputSchemas';
import { DOCUMENT_ID_PATTERN, QR_TOKEN_PATTERN } from '../../src/domain/links';
import type { CallableInput, CallableName, CallableOutput } from '../../src/types/callables';
import type { FailureDetails, FailureReason } from '../../src/types/failures';
import { REQUEST_RESPONSES } from '../../src/types/friends';
import { authenticateCaller, type Caller } from './account/caller';
import { requestDeletion } from './account/deletion';
import { regenerateQr } from './account/qrToken';
import { verifyStudentId } from './account/verifyStudentId';
import type { ServerContext } from './context';
import { blockStudent, unblockStudent } from './friends/blocks';
import { pairByToken } from './friends/pairByToken';
import { removeFriend } from './friends/removal';
import { respondRequest, sendRequest } from './friends/requests';
import { PortalError } from './portal/portalError';
import { replaceFeedLink } from './timetable/feedLink';
import { syncTimetable } from './timetable/syncTimetable';

interface CallableDefinition<Name extends CallableName> {
  schema: Joi.Schema<CallableInput<Name>>;
  handle: (
    context: ServerContext,
    caller: Caller,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>;
}

const documentId = Joi.string().pattern(DOCUMENT_ID_PATTERN);
const friendshipTarget = { friendId: documentId, friendshipId: documentId };
/** Handlers validate typed IDs and links themselves, because each has its own failure reason. */
const typedText = Joi.string().allow('');

const CALLABLES: { [Name in CallableName]: CallableDefinition<Name> } = {
  verifyStudentId: {
    schema: Joi.object({
      displayName: displayNameSchema,
      studentId: typedText,
      // The Firebase client encodes an undefined property as null.
      feedLink: typedText.empty(null).optional(),
    }),
    handle: verifyStudentId,
  },
  replaceFeedLink: { schema: Joi.object({ feedLink: typedText }), handle: replaceFeedLink },
  syncTimetable: {
    schema: Joi.object({ trigger: Joi.valid('manual', 'automatic') }),
    handle: syncTimetable,
  },
  sendRequest: { schema: Joi.object({ studentId: typedText }), handle: sendRequest },
  respondRequest: {
    schema: Joi.object({ ...friendshipTarget, response: Joi.valid(...REQUEST_RESPONSES) }),
    handle: respondRequest,
  },
  pairByToken: {
    schema: Joi.object({
      token: Joi.string().pattern(QR_TOKEN_PATTERN),
      confirm: Joi.boolean().strict(),
    }),
    handle: pairByToken,
  },
  regenerateQr: {
    schema: Joi.object({ entropy: Joi.string().hex().length(64) }),
    handle: regenerateQr,
  },
  removeFriend: { schema: Joi.object(friendshipTarget), handle: removeFriend },
  blockStudent: { schema: Joi.object(friendshipTarget), handle: blockStudent },
  unblockStudent: { schema: Joi.object({ blockId: documentId }), handle: unblockStudent },
  requestDeletion: { schema: Joi.any().valid(null), handle: requestDeletion },
};

/** The app reads `details.reason`. The status code only classifies the request in logs. */
const STATUS_CODES: Partial<Record<FailureReason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  not_verified: 'permission-denied',
  not_permitted: 'permission-denied',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  sync_too_soon: 'resource-exhausted',
  portal_unavailable: 'unavailable',
};

function toHttpsError({ reason, retryAt, message }: Failure): HttpsError {
  const details: FailureDetails = { reason, retryAt };
  return new HttpsError(STATUS_CODES[reason] ?? 'failed-precondition', message, details);
}

function parseInput<Input>(schema: Joi.Schema<Input>, data: unknown): Input {
  const result = schema.validate(data, { presence: 'required' });
  if (!result.error) return result.value;
  // Joi's own messages quote the value, which may be a token.
  const violations = result.error.details.map(
    ({ path, type }) => `${['data', ...path].join('.')} violates ${type}`,
  );
  throw new Failure('invalid_input', { detail: violations.join(', ') });
}

/** Authenticates, validates and runs one call. `uid` is undefined for a signed-out caller. */
export async function invokeCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  uid: string | undefined,
  data: unknown,
): Promise<CallableOutput<Name>> {
  const { schema, handle } = CALLABLES[name];
  try {
    const caller = await authenticateCaller(context.auth, uid);
    return await handle(context, caller, parseInput(schema, data));
  } catch (error) {
    if (error instanceof PortalError) {
      logger.warn(`${name} failed at the portal (${error.failureCause}): ${error.message}`);
      throw toHttpsError(new Failure('portal_unavailable'));
    }
    throw error instanceof Failure ? toHttpsError(error) : error;
  }
}
