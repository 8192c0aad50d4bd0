import type { RequestHandler } from 'express';

function isDecodable(path: string): boolean {
  try {
    decodeURIComponent(path);
    return true;
  } catch {
    return false;
  }
}

/**
 * Lets a link that was cut inside a percent-escape reach its route, which answers with a page.
 * Express would refuse it before routing, with an error in JSON.
 */
export const escapeUndecodablePath: RequestHandler = (
  request,
  _response,
  next,
) => {
  if (!isDecodable(request.path)) {
    request.url = request.path.replaceAll('%', '%25');
  }
  next();
};
