export const ROSTER_PATH = '/roster';

export function createPath(...segments: string[]): string {
  return [ROSTER_PATH, ...segments.map(encodeURIComponent)].join('/');
}

/** Accepts only a path in the roster, so that a sign-in link cannot redirect to another site. */
export function resolveReturnPath(path = ''): string {
  return /^\/roster\/[!-~]*$/.test(path) ? path : ROSTER_PATH;
}
