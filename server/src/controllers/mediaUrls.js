// A signed URL carries a token for one media item and one purpose, and needs no other authorization.

import { MEDIA_TYPES } from '@hoistbook/domain';

import * as mediaModel from '../models/mediaModel.js';
import { requireRecord } from '../utils/assertions.js';

const URL_LIFETIME = '1h';

const getAudience = (purpose, mediaId) => `media ${purpose} ${mediaId}`;

function createUrlBuilder({ request, services, companyId }, purpose, mediaId) {
  const audience = getAudience(purpose, mediaId);
  const token = services.tokenService.signToken({ audience, lifetime: URL_LIFETIME, claims: { companyId } });
  return (fileName) => `${request.protocol}://${request.host}/media/${mediaId}/${fileName}?token=${token}`;
}

export function signUploadUrls(context, media) {
  const buildUrl = createUrlBuilder(context, 'upload', media.id);
  return { uploadUrl: buildUrl('file'), thumbnailUploadUrl: buildUrl('thumbnail') };
}

/** The iOS video player needs the file extension. */
export function signDownloadUrls(context, media) {
  const buildUrl = createUrlBuilder(context, 'download', media.id);
  return {
    url: buildUrl(`file.${MEDIA_TYPES[media.contentType].extension}`),
    thumbnailUrl: media.hasThumbnail ? buildUrl('thumbnail.jpg') : null,
  };
}

/** Resolves to `{ companyId, media }` for a request to a URL that was signed for `purpose`. */
export async function requireSignedMedia({ db, services, params, query }, purpose) {
  const audience = getAudience(purpose, params.id);
  const { companyId } = services.tokenService.verifyToken({ audience, token: query.token });
  const ids = { companyId, mediaId: params.id };
  const media = await mediaModel.findMedia(db, ids);
  const documentPhoto = !media && purpose === 'download' && (await mediaModel.findDocumentPhoto(db, ids));
  return { companyId, media: requireRecord(media ?? documentPhoto, 'media', params.id) };
}
