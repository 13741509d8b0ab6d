import { expect } from 'vitest';
import { createOrganisation } from '../../../support/api-process.ts';
import { createRosterClient } from '../../../support/roster-client.ts';
import { createTestOrganisation } from '../contract/fixtures.ts';

export async function signIn(api, email, password) {
  const roster = createRosterClient(api.url);
  expect((await roster.signIn(email, password)).location).toBe('/roster');
  return roster;
}

/** An organisation with a member and a phone, whose administrator is signed in to `roster`. */
export async function createRosterFixture(api, { name, adminEmail } = {}) {
  const logins = await createOrganisation(api.database.url, { name, adminEmail });
  const organisation = await createTestOrganisation({
    url: api.url,
    createOrganisation: () => logins,
  });
  return {
    ...logins,
    ...organisation,
    roster: await signIn(api, logins.adminEmail, logins.adminPassword),
  };
}

export async function isSignedIn(roster) {
  return (await roster.getPage('')).status === 200;
}

export function readSecret({ text }) {
  return /<output[^>]*>([^<]+)/.exec(text)?.[1];
}

export function listLinkedIds({ text }, section) {
  return Array.from(text.matchAll(`href="/roster/${section}/([^"/?]+)"`), (match) => match[1]);
}

export function expectPage({ status, text }, expectedStatus, ...fragments) {
  expect(status).toBe(expectedStatus);
  expect(text).toMatch(/^<!doctype html>/);
  for (const fragment of fragments) expect(text).toContain(fragment);
}
