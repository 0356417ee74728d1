// The dev server listens on the network so that phones can reach it. These guards limit what other callers can do.

import { isIP } from 'node:net';

const LOOPBACK_ADDRESS_PATTERN = /^((::ffff:)?127\.|::1$)/;

export function isLocalRequest(request) {
  return LOOPBACK_ADDRESS_PATTERN.test(request.ip);
}

export function sendForbidden(response, message) {
  response.status(403).json({ code: 'forbidden', message });
}

/** The owner of a public DNS name can point it at this machine, which would make their page one of the same host. */
function isPrivateHostname(hostname) {
  return hostname === 'localhost' || hostname.endsWith('.local') || isIP(hostname.replace(/^\[|\]$/g, '')) !== 0;
}

/** Refuses the requests of web pages from another host. Native apps and scripts send no Origin. */
export function requireSameHost(request, response, next) {
  const { host, origin } = request.headers;
  const hostname = URL.parse(`http://${host}`)?.hostname ?? '';
  if (!isPrivateHostname(hostname)) {
    sendForbidden(response, `Host ${host} is not localhost, a .local name or an IP address`);
  } else if (origin && URL.parse(origin)?.hostname !== hostname) {
    sendForbidden(response, `Origin ${origin} is not on the host ${hostname}`);
  } else {
    next();
  }
}
