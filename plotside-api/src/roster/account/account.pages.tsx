import type { VNode } from 'preact';
import { createPath } from '../http/paths.ts';
import { Panel } from '../ui/content.tsx';
import { EmailField, FormField, PostForm } from '../ui/forms.tsx';
import { PageLayout, PlainLayout } from '../ui/layout.tsx';

export const MIN_PASSWORD_LENGTH = 12;

export function SignInPage({ returnPath }: { returnPath: string }): VNode {
  return (
    <PlainLayout title="Sign in">
      <Panel>
        <h1>Sign in</h1>
        <p>Approve phones and manage your organisation.</p>
        <PostForm action={createPath('sign-in')}>
          <input type="hidden" name="next" value={returnPath} />
          <EmailField autocomplete="username" />
          <FormField
            name="password"
            label="Password"
            type="password"
            autocomplete="current-password"
          />
          <button class="button primary">Sign in</button>
        </PostForm>
        <small>
          Forgotten your password? Another administrator, or whoever runs this server, can reset it.
        </small>
      </Panel>
    </PlainLayout>
  );
}

export function AccountPage({ email }: { email: string }): VNode {
  return (
    <PageLayout title="Your account" subtitle={email}>
      <Panel title="Change password">
        <p>This signs you out in every other browser.</p>
        <PostForm action={createPath('account')}>
          <input hidden autocomplete="username" value={email} />
          <FormField
            name="password"
            label="Current password"
            type="password"
            autocomplete="current-password"
          />
          <FormField
            name="newPassword"
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            type="password"
            autocomplete="new-password"
          />
          <FormField
            name="repeatedPassword"
            label="Repeat new password"
            type="password"
            autocomplete="new-password"
          />
          <div class="actions">
            <button class="button primary">Change password</button>
          </div>
        </PostForm>
      </Panel>
      <Panel title="This browser">
        <p>Sign out if other people use it.</p>
        <PostForm action={createPath('sign-out')}>
          <div class="actions">
            <button class="button secondary">Sign out</button>
          </div>
        </PostForm>
      </Panel>
    </PageLayout>
  );
}
