import { Ban, KeyRound } from 'lucide';
import type { VNode } from 'preact';
import type { ApiKeySummary } from '../../auth/api-keys.service.ts';
import { createPath } from '../http/paths.ts';
import { ListRow, Panel, RowGroup, SecretPanel } from '../ui/content.tsx';
import { formatDate, formatTime } from '../ui/format.ts';
import { DangerActions, FormField, PostForm } from '../ui/forms.tsx';
import { PageLayout, SECTIONS } from '../ui/layout.tsx';

const LIST_PATH = SECTIONS.apiKeys.path;

function renderKeyRow({ id, name, createdAt, revokedAt }: ApiKeySummary): VNode {
  return revokedAt ? (
    <ListRow icon={Ban} title={name} detail={`Revoked ${formatDate(revokedAt)}`} />
  ) : (
    <ListRow
      icon={KeyRound}
      title={name}
      detail={`Created ${formatDate(createdAt)}`}
      path={createPath('api-keys', id)}
    />
  );
}

export function KeyListPage({ keys }: { keys: ApiKeySummary[] }): VNode {
  return (
    <PageLayout
      section="apiKeys"
      title="API keys"
      subtitle="For the tools that publish trials and read results."
    >
      <Panel title="Create a key">
        <p>A key has full access to your trials, members and phones. Give each tool its own.</p>
        <PostForm action={LIST_PATH} isInline>
          <FormField name="name" label="Key name" />
          <button class="button primary">Create key</button>
        </PostForm>
      </Panel>
      <RowGroup title="Active">
        {keys.filter(({ revokedAt }) => !revokedAt).map(renderKeyRow)}
      </RowGroup>
      <RowGroup title="Revoked">
        {keys.filter(({ revokedAt }) => revokedAt).map(renderKeyRow)}
      </RowGroup>
    </PageLayout>
  );
}

export function KeyPage({ apiKey: { id, name, createdAt } }: { apiKey: ApiKeySummary }): VNode {
  return (
    <PageLayout
      section="apiKeys"
      title={name}
      subtitle={`Created ${formatTime(createdAt)}`}
      backPath={LIST_PATH}
    >
      <Panel title="Revoke this key?">
        <p>Every tool that uses it stops working at once. This can’t be undone.</p>
        <PostForm action={createPath('api-keys', id, 'revoke')}>
          <DangerActions label="Revoke key" cancelPath={LIST_PATH} />
        </PostForm>
      </Panel>
    </PageLayout>
  );
}

export function NewKeyPage({ name, apiKey }: { name: string; apiKey: string }): VNode {
  return (
    <PageLayout section="apiKeys" title="Key created" subtitle={name}>
      <SecretPanel label="API key" secret={apiKey} donePath={LIST_PATH}>
        Paste it where your tool asks for a key or a BrAPI token. If you lose it, revoke it and
        create another.
      </SecretPanel>
    </PageLayout>
  );
}
