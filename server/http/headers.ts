import { SERVER_TIME_HEADER } from '@lerem/core/api/endpoint';
import type { FastifyReply } from 'fastify';
import helmet from 'helmet';

// The API serves no pages, and phones pay for every byte of every answer, so
// the headers that only pages need are left out.
const protect = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  strictTransportSecurity: { includeSubDomains: false },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** What every answer carries. */
export function addHeaders(reply: FastifyReply, now: number): FastifyReply {
  // These speak to a browser that opens or embeds an answer, and it sends no token.
  if (!reply.request.headers.authorization) {
    protect(reply.request.raw, reply.raw, () => {});
  }
  return reply
    .header(SERVER_TIME_HEADER, now)
    .header('cache-control', 'no-store');
}
