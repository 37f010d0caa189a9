const FILE_SCHEME = 'file://';

export const encodePath = path =>
  path.split('/').map(encodeURIComponent).join('/');

export const convertPathToUri = path => FILE_SCHEME + encodePath(path);

export const convertUriToPath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));
