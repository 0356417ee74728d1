import { useDispatch } from 'react-redux';

import { loadDocumentContent, presentDocument } from '../actions/documentActions';
import { formatCount } from '../utils/numberFormat';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';

const LOADING_TOAST_DELAY_MS = 1000;

/** Returns null when every image has loaded. */
function buildMissingImagesPrompt({ isLogoMissing, missingPhotoCount }, verb) {
  const names = [isLogoMissing && 'your logo', missingPhotoCount > 0 && formatCount(missingPhotoCount, 'photo')].filter(
    Boolean,
  );
  if (names.length === 0) {
    return null;
  }
  return {
    title: `${verb} without ${names.join(' and ')}?`,
    message: 'Some images couldn’t be loaded. For the complete PDF, check your connection and try again.',
    confirmLabel: `${verb} anyway`,
  };
}

/**
 * Returns `shareDocument(source)` and `previewDocument(source)`. They ask before they open a PDF that lacks an
 * image. `source` is one of:
 * - `{ kind: 'quote' | 'receipt' | 'credit', order, record }`
 * - `{ kind: 'statement', customer, statement }`
 * - `{ kind: 'report', title, summary }`
 * - `{ kind: 'serviceRecord', vehicle, orders, isComplete }`
 */
export function useShareDocument() {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();

  async function openDocument(source, methodName, verb) {
    const timer = setTimeout(() => showToast('Loading the images for the PDF…'), LOADING_TOAST_DELAY_MS);
    const content = await dispatch(loadDocumentContent(source)).finally(() => clearTimeout(timer));
    const prompt = buildMissingImagesPrompt(content, verb);
    if (!prompt || (await askConfirmation(prompt))) {
      await dispatch(presentDocument(methodName, content));
    }
  }

  return {
    shareDocument: (source) => openDocument(source, 'sharePdf', 'Share'),
    previewDocument: (source) => openDocument(source, 'previewPdf', 'Open'),
  };
}
