/** Security headers, and a content policy under which the web app can reach only this server. */

import type { IncomingMessage } from "node:http";
import type { RequestHandler } from "express";
import helmet from "helmet";

/** Older Safari does not count a WebSocket to the page's own host as 'self'. */
function ownSocket({ headers: { host = "" } }: IncomingMessage): string {
  return /^[\w.:-]+$/.test(host) ? `ws://${host} wss://${host}` : "";
}

export function securityHeaders(publicUrl: string): RequestHandler {
  // A small site may run over plain http on its own network, where these would break or warn.
  const secure = publicUrl.startsWith("https:");
  return helmet({
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        // A file that someone picks is read from a blob: or data: address.
        connectSrc: ["'self'", "blob:", "data:", ownSocket],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
