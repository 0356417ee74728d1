import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadMediaSource } from '../../actions/mediaActions';
import { selectIsOffline } from '../../store/sessionSelectors';

/**
 * Returns `{ source, hasFailed, reportFailure, reload }` for the "file" or "thumbnail" of a viewable item. `source` is
 * undefined while it loads and after a failure. A failed source loads again when the connection returns.
 */
export function useMediaSource(item, variant) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [{ source, hasFailed }, setResult] = useState({});
  const [loadCount, setLoadCount] = useState(0);
  const [wasOffline, setWasOffline] = useState(isOffline);
  const loadSource = useEffectEvent(() => dispatch(loadMediaSource(item, variant)));

  function reload() {
    setResult({});
    setLoadCount(loadCount + 1);
  }

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (hasFailed && !isOffline) {
      reload();
    }
  }

  // The local file is deleted when its upload is done, so a change of `isLocal` also needs a new source.
  useEffect(() => {
    let isCurrent = true;
    loadSource().then(
      (loadedSource) => isCurrent && setResult({ source: loadedSource }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [item.id, item.isLocal, variant, loadCount]);

  return { source, hasFailed, reload, reportFailure: () => setResult({ hasFailed: true }) };
}
