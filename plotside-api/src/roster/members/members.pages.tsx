import type { Member } from '@plotside/core';
import { UserRound, UserRoundX, UsersRound } from 'lucide';
import type { VNode } from 'preact';
import { createPath } from '../http/paths.ts';
import { ListRow, MessageCard, Panel, RowGroup } from '../ui/content.tsx';
import { FormField, PostForm } from '../ui/forms.tsx';
import { PageLayout, SECTIONS } from '../ui/layout.tsx';

function renderMemberRow({ id, displayName, active }: Member): VNode {
  return (
    <ListRow
      icon={active ? UserRound : UserRoundX}
      title={displayName}
      path={createPath('members', id)}
    />
  );
}

export function MemberListPage({ members }: { members: Member[] }): VNode {
  return (
    <PageLayout
      section="members"
      title="Members"
      subtitle="The people who can record on your phones."
    >
      <Panel title="Add a member">
        <p>They pick their name on a phone and set a PIN there.</p>
        <PostForm action={SECTIONS.members.path} isInline>
          <FormField name="name" label="Full name" autocapitalize="words" />
          <button class="button primary">Add member</button>
        </PostForm>
      </Panel>
      {members.length === 0 && (
        <MessageCard
          icon={UsersRound}
          title="No members yet"
          text="Every entry carries a member’s name, so add at least one before anyone goes to the field."
        />
      )}
      <RowGroup title="Active">
        {members.filter(({ active }) => active).map(renderMemberRow)}
      </RowGroup>
      <RowGroup title="Deactivated">
        {members.filter(({ active }) => !active).map(renderMemberRow)}
      </RowGroup>
    </PageLayout>
  );
}

export function MemberPage({ member: { id, displayName, active } }: { member: Member }): VNode {
  return (
    <PageLayout
      section="members"
      title={displayName}
      subtitle={active ? 'Active member' : 'Deactivated member'}
      backPath={SECTIONS.members.path}
    >
      <Panel title="Rename">
        <p>Entries that are already recorded keep the old name.</p>
        <PostForm action={createPath('members', id)} isInline>
          <FormField name="name" label="Full name" autocapitalize="words" value={displayName} />
          <button class="button primary">Save name</button>
        </PostForm>
      </Panel>
      <Panel title={active ? 'No longer recording?' : 'Recording again?'}>
        <p>
          {active
            ? 'A deactivated member can’t unlock a phone once it has synced. Their entries are kept, and unsent ones still arrive.'
            : 'A reactivated member can unlock a phone again once it has synced.'}
        </p>
        <PostForm action={createPath('members', id, active ? 'deactivate' : 'reactivate')}>
          <div class="actions">
            {active ? (
              <button class="button danger">Deactivate member</button>
            ) : (
              <button class="button secondary">Reactivate member</button>
            )}
          </div>
        </PostForm>
      </Panel>
    </PageLayout>
  );
}
