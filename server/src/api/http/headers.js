import { constants } from 'node:zlib';
import compression from 'compression';
import helmet from 'helmet';

const SELF = "'self'";

/** Scripts come only from this server, and the panel can send data nowhere else. */
export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The camera's decoder is WebAssembly. JavaScript's eval stays forbidden.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        workerSrc: [SELF],
        manifestSrc: [SELF],
        fontSrc: [SELF, 'data:'],
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        // A PDF is printed from a frame that holds it as a blob, and inherits this policy.
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        frameAncestors: [SELF],
        baseUri: ["'none'"],
        formAction: [SELF],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });

/**
 * At the quickest level, since a list of documents is so repetitive that more effort saves little.
 * Brotli's usual window costs megabytes for each reply in flight; this one is 128 kB.
 */
export const compressReplies = () =>
  compression({
    level: 1,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 17 } },
  });
