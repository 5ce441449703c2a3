import path from 'node:path';
import type { Express } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { webAppDir } from '../paths';

const hashedName = /[.-][\da-f]{32}[.@]/;

/** The browser app under /app/, and the short addresses that lead into it. */
export function mountWebApp(app: Express): void {
  app.get('/', (_req, res) => res.redirect('/app/'));
  app.get('/invite/:token', (req, res) => res.redirect(`/app/invite/${encodeURIComponent(req.params.token)}`));

  app.use(
    '/app',
    expressStaticGzip(webAppDir, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (res, file) =>
          res.setHeader(
            'Cache-Control',
            hashedName.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  // A screen's address gets the app. A missing file stays a 404, or a stale script tag would be sent HTML.
  app.get('/app/*screen', (req, res, next) => {
    if (path.extname(req.path)) next();
    else res.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webAppDir });
  });
}
