import * as z from 'zod';

import { BYTES_PER_MEGABYTE, MEDIA_LIMITS, MEDIA_TYPES } from '../media.js';
import { idSchema, makeOptional, queuedCreateSchema, queuedEditSchema, shortTextSchema } from './fields.js';

const { megabytesByKind, videoSeconds, videoToleranceSeconds } = MEDIA_LIMITS;

const CONTENT_TYPE_MESSAGES = {
  photo: 'A photo must be a JPEG or PNG file.',
  video: 'A video must be an MP4 or MOV file.',
};

function checkLimitsOfKind({ kind, contentType, sizeBytes }, context) {
  if (MEDIA_TYPES[contentType]?.kind !== kind) {
    context.addIssue({ code: 'custom', path: ['contentType'], message: CONTENT_TYPE_MESSAGES[kind] });
  }
  if (sizeBytes > megabytesByKind[kind] * BYTES_PER_MEGABYTE) {
    const message = `A ${kind} can be at most ${megabytesByKind[kind]} MB.`;
    context.addIssue({ code: 'custom', path: ['sizeBytes'], message });
  }
}

export const mediaFields = { isCustomerVisible: z.boolean().optional(), caption: makeOptional(shortTextSchema) };

/** Checks what a client declares about a file, and also what the server then reads from that file. */
export const createMediaSchema = queuedCreateSchema
  .extend({
    ...mediaFields,
    kind: z.enum(['photo', 'video'], 'Choose a photo or a video.'),
    contentType: z.string('Choose a photo or a video.'),
    sizeBytes: z.int('This file can’t be read.').positive('This file is empty.'),
    durationSec: z
      .number('This video can’t be read.')
      .nonnegative('This video can’t be read.')
      .max(videoSeconds + videoToleranceSeconds, `A video can be at most ${videoSeconds} seconds long.`)
      .transform(Math.round)
      .nullish(),
  })
  .superRefine(checkLimitsOfKind);

export const updateMediaSchema = queuedEditSchema.extend(mediaFields).partial();

export const deleteMediaSchema = queuedEditSchema.extend({ orderId: idSchema.optional() });
