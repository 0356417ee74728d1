import { HttpError } from '../utils/errors.js';

/** Refuses an app that is older than `minimumVersion`. A request without X-App-Version passes. */
export function requireAppVersion(minimumVersion) {
  const versionCollator = new Intl.Collator('en', { numeric: true });
  return (request, response, next) => {
    const appVersion = request.get('X-App-Version');
    if (appVersion && versionCollator.compare(appVersion, minimumVersion) < 0) {
      throw new HttpError(426, 'update_required', `X-App-Version is below ${minimumVersion}`, { minimumVersion });
    }
    next();
  };
}
