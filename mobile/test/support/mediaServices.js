import { randomUUID } from 'node:crypto';

import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { createFakeImageCache } from '../../../dev/imageCache.fake';
import { putContent } from '../../../dev/putContent';
import { MEDIA_FIXTURES } from '../../../dev/testing/mediaFactories';

/** A `mediaFiles` service in memory. `contentsByUri` has every file, and `createAsset` puts a fixture in the cache. */
function createMemoryFiles() {
  const contentsByUri = new Map();
  const buildUri = (filePath) => `file:///documents/${filePath}`;
  return {
    contentsByUri,
    createAsset({ content, filePath, ...fields }) {
      const uri = `file:///cache/${randomUUID()}`;
      contentsByUri.set(uri, content);
      return { ...fields, uri };
    },
    getSizeBytes: async (uri) => contentsByUri.get(uri).length,
    getUri: async (filePath) => buildUri(filePath),
    async moveToDocumentDirectory(uri, filePath) {
      contentsByUri.set(buildUri(filePath), contentsByUri.get(uri));
      contentsByUri.delete(uri);
    },
    deleteCacheFile: async (uri) => contentsByUri.delete(uri),
    async deleteDirectory(directoryPath) {
      const uris = [...contentsByUri.keys()].filter((uri) => uri.startsWith(buildUri(directoryPath)));
      uris.forEach((uri) => contentsByUri.delete(uri));
    },
    uploadFile: jest.fn(({ filePath, ...options }) => putContent(contentsByUri.get(buildUri(filePath)), options)),
    shareFile: jest.fn(),
    deleteSharedCopies: jest.fn(),
  };
}

function VideoPlayer(props) {
  return <View testID="videoPlayer" {...props} />;
}

/** The media services of a test phone. Its camera takes the photo fixture and records the 20 s video fixture. */
export function createMediaServices() {
  const mediaFiles = createMemoryFiles();
  const createEncoderMock = (fixture) => jest.fn(async () => mediaFiles.createAsset(fixture).uri);

  function VideoCamera({ ref, onReady }) {
    const resolveRecording = useRef(null);
    const handleReady = useEffectEvent(onReady);
    useEffect(() => handleReady(), []);
    useImperativeHandle(ref, () => ({
      recordVideo: () => new Promise((resolve) => (resolveRecording.current = resolve)),
      stopRecording: () => resolveRecording.current(mediaFiles.createAsset(MEDIA_FIXTURES.video20s)),
    }));
    return null;
  }

  return {
    camera: {
      takePhoto: jest.fn(async () => [mediaFiles.createAsset(MEDIA_FIXTURES.photo)]),
      pickFromLibrary: jest.fn(async () => []),
      getPendingAssets: jest.fn(async () => []),
      requireRecordingPermissions: jest.fn(),
      openSettings: jest.fn(),
    },
    imageCache: createFakeImageCache(),
    mediaEncoder: {
      encodePhoto: createEncoderMock(MEDIA_FIXTURES.photo),
      encodeDocumentPhoto: jest.fn(async () => ({
        uri: mediaFiles.createAsset(MEDIA_FIXTURES.thumbnail).uri,
        dataUrl: `data:image/jpeg;base64,${MEDIA_FIXTURES.thumbnail.content.toString('base64')}`,
      })),
      createPhotoThumbnail: createEncoderMock(MEDIA_FIXTURES.thumbnail),
      createVideoThumbnail: createEncoderMock(MEDIA_FIXTURES.thumbnail),
    },
    mediaFiles,
    VideoCamera,
    VideoPlayer,
  };
}
