export interface RosterPage {
  status: number;
  headers: Headers;
  location: string | null;
  text: string;
}

/** A browser session with the roster, without the browser. Paths follow `/roster`. */
export interface RosterClient {
  cookies: Map<string, string>;
  getPage(path: string): Promise<RosterPage>;
  /** Adds the CSRF token of the last page, unless `fields` has `_csrf`. */
  postForm(path: string, fields?: Record<string, string>): Promise<RosterPage>;
  signIn(email: string, password: string): Promise<RosterPage>;
}

/** `requestHeaders` go with every request. Redirects are not followed. */
export function createRosterClient(
  baseUrl: string,
  requestHeaders: Record<string, string> = {},
): RosterClient {
  const cookies = new Map<string, string>();
  let csrfToken = '';

  async function sendRequest(path: string, body?: string): Promise<RosterPage> {
    const response = await fetch(`${baseUrl}/roster${path}`, {
      method: body === undefined ? 'GET' : 'POST',
      body,
      redirect: 'manual',
      headers: {
        'content-type': 'application/x-www-form-urlencoded',
        cookie: [...cookies].map((cookie) => cookie.join('=')).join('; '),
        ...requestHeaders,
      },
    });
    const { status, headers } = response;
    for (const header of headers.getSetCookie()) {
      const [name = '', value = ''] = header.split(/[=;]/);
      cookies.set(name, value);
    }
    const text = await response.text();
    csrfToken = /name="_csrf" value="([^"]*)"/.exec(text)?.[1] ?? csrfToken;
    return { status, headers, location: headers.get('location'), text };
  }

  const postForm: RosterClient['postForm'] = (path, fields) =>
    sendRequest(path, String(new URLSearchParams({ _csrf: csrfToken, ...fields })));

  return {
    cookies,
    getPage: (path) => sendRequest(path),
    postForm,
    async signIn(email, password) {
      await sendRequest('/sign-in');
      return postForm('/sign-in', { email, password });
    },
  };
}
