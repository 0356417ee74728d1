import { useDeferredValue } from 'react';

/** Mounts `children` after the rest of an opening screen is painted. */
export default function AfterFirstPaint({ children }) {
  const isPainted = useDeferredValue(true, false);
  return isPainted && children;
}
