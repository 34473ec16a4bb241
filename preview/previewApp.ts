import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';

import type { Library } from './library/chooseLibrary';
import { libraryPieces } from './library/libraryPieces';
import { pictureStore } from './pictures/pictureStore';
import type { PictureSize } from './pictures/render';

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/i;

// Another site can point its own name at 127.0.0.1, or embed our urls, and must get no photo either way.
const onlyLoopback: RequestHandler = (request, response, next) => {
  response.set({ 'Cross-Origin-Resource-Policy': 'same-origin', 'X-Content-Type-Options': 'nosniff' });
  if (LOOPBACK_HOST.test(request.headers.host ?? '')) next();
  else response.sendStatus(403);
};

const statusOnly: ErrorRequestHandler = (error: { status?: number }, _request, response, next) => {
  if (response.headersSent) next(error);
  else response.sendStatus(error.status ?? 500);
};

export function previewApp({ rows, files }: Library, webRoot: string): Express {
  const pieces = libraryPieces(rows);
  const pictures = pictureStore(files);

  const servePicture =
    (size: PictureSize): RequestHandler<{ key: string }> =>
    async (request, response, next) => {
      const picture = await pictures(request.params.key, size);
      if (!picture) return next();
      response.set('Cache-Control', 'private, max-age=3600');
      if ('file' in picture) response.sendFile(picture.file, { dotfiles: 'allow' });
      else response.type(picture.type).send(picture.bytes);
    };

  return express()
    .disable('x-powered-by')
    .use(onlyLoopback)
    .get('/library/:number', (request, response, next) => {
      const piece = pieces[Number(request.params.number)];
      if (piece) response.set('Cache-Control', 'no-store').json(piece);
      else next();
    })
    .get('/thumbnails/:key', servePicture('thumbnail'))
    .get('/pictures/:key', servePicture('large'))
    .use(express.static(webRoot))
    .use(statusOnly);
}
