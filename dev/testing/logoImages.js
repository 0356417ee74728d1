// PNG files of one pixel.

import { readBody } from './apiClient.js';

export const RED_LOGO_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4z8AAAAMBAQDJ/pLvAAAAAElFTkSuQmCC';
export const BLUE_LOGO_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYPgPAAEDAQAIicLsAAAAAElFTkSuQmCC';

export function decodeDataUrl(dataUrl) {
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Resolves to the updated company. */
export function uploadLogo({ client, company }, dataUrl = RED_LOGO_DATA_URL) {
  return readBody(client.put(`/companies/${company.id}/logo`, decodeDataUrl(dataUrl)).type('png'));
}
