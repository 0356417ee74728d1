import { useRef, useState } from 'react';

/**
 * Returns `[text, setText, getTypedText]` for a SearchField. `text` is the one whose results are rendered, and can lack
 * the last keystrokes. A handler that copies the text into a form calls `getTypedText()`, which has them all.
 */
export function useSearchText(initialText = '') {
  const [text, setRenderedText] = useState(initialText);
  const typedTextRef = useRef(initialText);

  function setText(nextText) {
    typedTextRef.current = nextText;
    setRenderedText(nextText);
  }

  return [text, setText, () => typedTextRef.current];
}
