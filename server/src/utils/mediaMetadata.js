import { MEDIA_TYPES } from '@hoistbook/domain';
import { fileTypeFromFile } from 'file-type';
import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';

import { ValidationError } from './errors.js';

/** Reads the timestamp of the last sample and not the header's duration. Resolves to 0 for an unplayable file. */
async function readVideoDuration(filePath) {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF] });
  try {
    return (await input.getPrimaryVideoTrack()) ? await input.computeDuration() : 0;
  } catch {
    return 0;
  } finally {
    input.dispose();
  }
}

/** Resolves to `{ contentType, durationSec }` as the file's bytes have them. `durationSec` is null for a non-video. */
export async function readMediaMetadata(filePath) {
  const contentType = (await fileTypeFromFile(filePath))?.mime ?? 'application/octet-stream';
  const durationSec = MEDIA_TYPES[contentType]?.kind === 'video' ? await readVideoDuration(filePath) : null;
  if (durationSec === 0) {
    throw new ValidationError({ durationSec: 'This video is damaged and can’t be played.' });
  }
  return { contentType, durationSec };
}
