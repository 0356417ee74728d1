// Issued documents refer to a logo by its storage key, so a logo file is never replaced, and outlives its removal.

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { buildLogoStorageKey } from '@hoistbook/domain';
import { fileTypeFromBuffer } from 'file-type';

import * as companyModel from '../models/companyModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';

const CONTENT_TYPES = ['image/png', 'image/jpeg'];

async function detectContentType(content) {
  const fileType = await fileTypeFromBuffer(content);
  return fileType?.mime;
}

/** Resolves to undefined when no file has `logoStorageKey`. */
async function readLogoFile({ mediaStorage }, logoStorageKey) {
  try {
    return await readFile(mediaStorage.getFilePath(logoStorageKey));
  } catch (error) {
    if (error.code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

/** The body has arrived before the company is locked. Saving under the lock cannot race the company's deletion. */
export async function uploadLogo({ db, services, companyId, query, request: { body: content } }) {
  if (!Buffer.isBuffer(content) || !CONTENT_TYPES.includes(await detectContentType(content))) {
    throw new ValidationError({ logo: 'Choose a PNG or JPEG image.' });
  }
  const logoStorageKey = buildLogoStorageKey(companyId, query.logoId ?? randomUUID());
  const storedContent = await readLogoFile(services, logoStorageKey);
  if (storedContent && !storedContent.equals(content)) {
    throw new ConflictError('duplicate_id', `logo ${query.logoId} already exists with other content`);
  }
  await services.mediaStorage.saveFile(logoStorageKey, content);
  await companyModel.updateLogo(db, { companyId, logoStorageKey });
  return companyId;
}

export async function removeLogo({ db, companyId }) {
  await companyModel.updateLogo(db, { companyId, logoStorageKey: null });
  return companyId;
}

/** Sends the image, or `{ dataUrl }` to a client that prefers JSON. */
export async function sendLogo({ services, companyId, params: { logoId }, response }) {
  const content = requireRecord(await readLogoFile(services, buildLogoStorageKey(companyId, logoId)), 'logo', logoId);
  const contentType = await detectContentType(content);
  response.format({
    [contentType]: () => response.send(content),
    json: () => response.json({ dataUrl: `data:${contentType};base64,${content.toString('base64')}` }),
  });
}
