import { createServer } from 'node:http';
import sirv from 'sirv';

// `dev: true` reads files on each request, so the server outlives a new export.
createServer(sirv('dev/dist', { single: true, dev: true, etag: true, dotfiles: true })).listen(
  8090,
  '127.0.0.1',
);
