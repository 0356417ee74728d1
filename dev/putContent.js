import { convertToAppError } from '@hoistbook/mobile/src/api/createHttpClient';
import axios from 'axios';

/** The transfer of `mediaFiles.uploadFile` for stand-ins that hold a file as a Blob or a Buffer. */
export async function putContent(content, { url, contentType, onProgress, signal }) {
  const config = {
    headers: { 'Content-Type': contentType },
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress),
  };
  await axios.put(url, content, config).catch((error) => {
    throw convertToAppError(error);
  });
}
