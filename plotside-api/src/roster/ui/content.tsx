import { formatInteger } from '@plotside/core';
import { ChevronRight, CircleCheck, TriangleAlert, type IconNode } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { IconCircle, LineIcon } from './icons.tsx';

type Tone = 'success' | 'warning';

interface ParentProps {
  children?: ComponentChildren;
}

export function Notice({ tone, children }: ParentProps & { tone: Tone }): VNode {
  return (
    <div class={`notice ${tone}`} role="status">
      <LineIcon icon={tone === 'success' ? CircleCheck : TriangleAlert} />
      <div>{children}</div>
    </div>
  );
}

export function StatusTag({ tone, children }: ParentProps & { tone?: Tone }): VNode {
  return <span class={`tag ${tone ?? 'neutral'}`}>{children}</span>;
}

export function Panel({ title, children }: ParentProps & { title?: string }): VNode {
  return (
    <section class="surface panel stack">
      {title && <h2>{title}</h2>}
      {children}
    </section>
  );
}

interface MessageCardProps extends ParentProps {
  icon: IconNode;
  title: string;
  text: string;
  headingTag?: 'h1' | 'h2';
}

export function MessageCard({
  icon,
  title,
  text,
  headingTag: Heading = 'h2',
  children,
}: MessageCardProps): VNode {
  return (
    <section class="surface message">
      <IconCircle icon={icon} />
      <Heading>{title}</Heading>
      <p>{text}</p>
      {children}
    </section>
  );
}

/** Renders nothing if it has no rows. */
export function RowGroup({ title, children }: { title: string; children: VNode[] }): VNode | null {
  if (children.length === 0) return null;
  return (
    <section>
      <h2 class="group-title">
        {title} · {formatInteger(children.length)}
      </h2>
      <ul class="surface rows">{children}</ul>
    </section>
  );
}

interface ListRowProps extends ParentProps {
  icon: IconNode;
  title: string;
  detail?: string;
  path?: string;
}

export function ListRow({ icon, title, detail, path, children }: ListRowProps): VNode {
  const content = (
    <>
      <IconCircle icon={icon} />
      <span class="row-body">
        <span>
          <strong>{title}</strong> {detail && <small>{detail}</small>}
        </span>
        {children}
      </span>
    </>
  );
  if (!path) return <li class="row">{content}</li>;
  return (
    <li>
      <a class="row" href={path}>
        {content}
        <LineIcon icon={ChevronRight} />
      </a>
    </li>
  );
}

/** Omits each fact that has no value. */
export function FactList({ facts }: { facts: Record<string, ComponentChildren> }): VNode {
  return (
    <dl class="facts">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

/** A secret of which the server keeps only a hash. `children` say what to do with it. */
export function SecretPanel({
  label,
  secret,
  donePath,
  children,
}: ParentProps & { label: string; secret: string; donePath: string }): VNode {
  return (
    <Panel>
      <Notice tone="warning">Copy it now. It is shown only this once.</Notice>
      <div class="field">
        <label for="secret">{label}</label>
        <output id="secret" class="secret">
          {secret}
        </output>
      </div>
      <p>{children}</p>
      <div class="actions">
        <a class="button primary" href={donePath}>
          Done
        </a>
      </div>
    </Panel>
  );
}
