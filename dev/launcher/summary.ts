import type { DevState } from '../server/dev-state.ts';

const LABEL_WIDTH = 10;

const BACKEND_DESCRIPTIONS: Record<DevState['backendKind'], string> = {
  api: 'the real API, on PostgreSQL',
  'stand-in': 'the in-memory stand-in; set DATABASE_URL to run the real API',
};

/** Formats the URLs and test logins that `npm run dev` prints. */
export function formatSummary(appUrl: string, backendUrl: string, state: DevState): string {
  const rows = {
    App: appUrl,
    Backend: `${backendUrl} (${BACKEND_DESCRIPTIONS[state.backendKind]})`,
    'API key': state.apiKey,
    Roster: state.rosterUrl,
    Email: state.adminEmail,
    Password: state.adminPassword,
  };
  return [
    '',
    ...Object.entries(rows).flatMap(([label, value]) =>
      value ? `  ${label.padEnd(LABEL_WIDTH)}${value}` : [],
    ),
    '',
    '  Open the app, approve its code in the panel beside it, then add a recorder with any PIN.',
    '',
  ].join('\n');
}
