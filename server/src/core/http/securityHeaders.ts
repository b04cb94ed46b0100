import helmet from '@fastify/helmet';
import type {Config} from '../config';
import type {HttpServer} from '../feature';

export async function registerSecurityHeaders(
  server: HttpServer,
  {publicUrl}: Config,
): Promise<void> {
  const {origin, protocol} = new URL(publicUrl);
  const localSources = ["'self'", 'data:', 'blob:'];
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        workerSrc: ["'self'"],
        manifestSrc: ["'self'"],
        fontSrc: ["'self'", 'data:'],
        // react-native-web and the editors insert style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A Markdown note can show an image by URL.
        imgSrc: [...localSources, 'https:'],
        // A video link can be a media file on any site.
        mediaSrc: [...localSources, 'https:', 'http:'],
        connectSrc: [...localSources, origin.replace(/^http/, 'ws')],
        // Video and prototype links are embedded in sandboxed frames.
        frameSrc: ['https:', 'http:', 'blob:'],
        // Also stops an embedded page from redirecting its frame to the app.
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
    // Embedded video players refuse to play without the embedding origin.
    referrerPolicy: {policy: 'strict-origin'},
    strictTransportSecurity: protocol === 'https:',
    xFrameOptions: {action: 'deny'},
  });
}
