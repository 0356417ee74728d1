import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findMediaPlanLimit } from '../src/media.js';
import { getFieldErrors } from '../src/schemas/fields.js';
import { createMediaSchema } from '../src/schemas/mediaSchemas.js';

const PHOTO = { kind: 'photo', contentType: 'image/jpeg', sizeBytes: 1000 };
const VIDEO = { kind: 'video', contentType: 'video/mp4', sizeBytes: 1000, durationSec: 20 };

for (const [plan, kind, mediaCount, expectedLimit] of [
  ['none', 'photo', 0, 'read_only'],
  ['basic', 'photo', 4, null],
  ['basic', 'photo', 5, 'media_per_order'],
  ['basic', 'photo', 12, 'media_per_order'],
  ['basic', 'video', 0, 'video'],
  ['pro', 'video', 29, null],
  ['pro', 'video', 30, 'media_per_order'],
]) {
  test(`findMediaPlanLimit returns ${expectedLimit} for a ${kind} after ${mediaCount} items on plan ${plan}`, () => {
    assert.equal(findMediaPlanLimit({ plan, kind, mediaCount }), expectedLimit);
  });
}

for (const [description, media] of [
  ['a photo of exactly 10 MB', { ...PHOTO, sizeBytes: 10_485_760 }],
  ['a video of exactly 100 MB', { ...VIDEO, sizeBytes: 104_857_600 }],
  ['a video of 61 seconds', { ...VIDEO, durationSec: 61 }],
  ['a video of unknown duration', { ...VIDEO, durationSec: null }],
]) {
  test(`createMediaSchema accepts ${description}`, () => {
    assert.deepEqual(createMediaSchema.parse(media), media);
  });
}

for (const [description, media, expectedErrors] of [
  ['a photo over 10 MB', { ...PHOTO, sizeBytes: 10_485_761 }, { sizeBytes: 'A photo can be at most 10 MB.' }],
  ['a video over 100 MB', { ...VIDEO, sizeBytes: 104_857_601 }, { sizeBytes: 'A video can be at most 100 MB.' }],
  ['an empty file', { ...PHOTO, sizeBytes: 0 }, { sizeBytes: 'This file is empty.' }],
  ['61.2 seconds', { ...VIDEO, durationSec: 61.2 }, { durationSec: 'A video can be at most 60 seconds long.' }],
  ['a video declared as a photo', { ...VIDEO, kind: 'photo' }, { contentType: 'A photo must be a JPEG or PNG file.' }],
  ['WebM', { ...VIDEO, contentType: 'video/webm' }, { contentType: 'A video must be an MP4 or MOV file.' }],
]) {
  test(`createMediaSchema rejects ${description}`, () => {
    assert.deepEqual(getFieldErrors(createMediaSchema.safeParse(media).error), expectedErrors);
  });
}

test('createMediaSchema rounds durationSec to whole seconds', () => {
  assert.equal(createMediaSchema.parse({ ...VIDEO, durationSec: 19.96 }).durationSec, 20);
});
