import { ShieldCheck } from 'lucide';
import type { VNode } from 'preact';
import type { Administrator } from '../../auth/administrators.service.ts';
import { createPath } from '../http/paths.ts';
import { ListRow, Panel, RowGroup, SecretPanel, StatusTag } from '../ui/content.tsx';
import { formatDate } from '../ui/format.ts';
import { DangerActions, EmailField, PostForm } from '../ui/forms.tsx';
import { PageLayout, SECTIONS } from '../ui/layout.tsx';
import { usePageState } from '../ui/page-context.ts';

const LIST_PATH = SECTIONS.administrators.path;

interface AdministratorProps {
  administrator: Administrator;
}

export function AdministratorListPage({
  administrators,
}: {
  administrators: Administrator[];
}): VNode {
  const ownId = usePageState().session?.administratorId;
  return (
    <PageLayout
      section="administrators"
      title="Administrators"
      subtitle="The people who can sign in to this roster."
    >
      <Panel title="Add an administrator">
        <p>They can do everything that you can. You get a password to pass on; no email is sent.</p>
        <PostForm action={LIST_PATH} isInline>
          <EmailField />
          <button class="button primary">Add administrator</button>
        </PostForm>
      </Panel>
      <RowGroup title="Administrators">
        {administrators.map(({ id, email, createdAt }) => (
          <ListRow
            icon={ShieldCheck}
            title={email}
            detail={`Added ${formatDate(createdAt)}`}
            path={id === ownId ? createPath('account') : createPath('administrators', id)}
          >
            {id === ownId && <StatusTag>You</StatusTag>}
          </ListRow>
        ))}
      </RowGroup>
      <small>Only another administrator can remove you, so the organisation always has one.</small>
    </PageLayout>
  );
}

export function AdministratorPage({
  administrator: { id, email, createdAt },
}: AdministratorProps): VNode {
  return (
    <PageLayout
      section="administrators"
      title={email}
      subtitle={`Administrator since ${formatDate(createdAt)}`}
      backPath={LIST_PATH}
    >
      <Panel title="Forgotten password?">
        <p>Resetting signs them out everywhere, and gives you a new password to pass on.</p>
        <PostForm action={createPath('administrators', id)}>
          <div class="actions">
            <button class="button secondary">Reset password</button>
          </div>
        </PostForm>
      </Panel>
      <Panel title="No longer an administrator?">
        <p>Removing them ends their access to this roster.</p>
        <div class="actions">
          <a class="button danger" href={createPath('administrators', id, 'remove')}>
            Remove administrator
          </a>
        </div>
      </Panel>
    </PageLayout>
  );
}

export function RemovalPage({ administrator: { id, email } }: AdministratorProps): VNode {
  const administratorPath = createPath('administrators', id);
  return (
    <PageLayout
      section="administrators"
      title="Remove this administrator?"
      backPath={administratorPath}
    >
      <Panel title={email}>
        <p>
          They are signed out at once. Phones that they approved and API keys that they made keep
          working until you revoke them.
        </p>
        <PostForm action={createPath('administrators', id, 'remove')}>
          <DangerActions label="Remove administrator" cancelPath={administratorPath} />
        </PostForm>
      </Panel>
    </PageLayout>
  );
}

export function NewPasswordPage({
  title,
  email,
  password,
}: {
  title: string;
  email: string;
  password: string;
}): VNode {
  return (
    <PageLayout section="administrators" title={title} subtitle={email}>
      <SecretPanel label="Password" secret={password} donePath={LIST_PATH}>
        Pass it on privately. After signing in, they can change it under “Your account”.
      </SecretPanel>
    </PageLayout>
  );
}
