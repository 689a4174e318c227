const FILE_SCHEME = 'file://'

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
}

/** Libraries return a path on one platform and a URI on the other. */
export function convertToPath(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(pathOrUri.slice(FILE_SCHEME.length))
    : pathOrUri
}
