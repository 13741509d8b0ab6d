import { colors } from '@plotside/core/tokens';
import {
  ArrowLeft,
  KeyRound,
  ShieldCheck,
  Smartphone,
  Sprout,
  UserRound,
  UsersRound,
} from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { ICON_NAME, STYLESHEET_NAME } from '../assets/stylesheet.ts';
import { createPath, ROSTER_PATH } from '../http/paths.ts';
import { Notice } from './content.tsx';
import { BrandMark, IconCircle, LineIcon } from './icons.tsx';
import { usePageState } from './page-context.ts';

export const SECTIONS = {
  devices: { label: 'Devices', icon: Smartphone, path: ROSTER_PATH },
  members: { label: 'Members', icon: UsersRound, path: createPath('members') },
  trials: { label: 'Trials', icon: Sprout, path: createPath('trials') },
  administrators: { label: 'Admins', icon: ShieldCheck, path: createPath('administrators') },
  apiKeys: { label: 'API keys', icon: KeyRound, path: createPath('api-keys') },
};

interface DocumentProps {
  title: string;
  children: ComponentChildren;
}

interface PageLayoutProps extends DocumentProps {
  section?: keyof typeof SECTIONS;
  subtitle?: string;
  backPath?: string;
}

function HtmlDocument({ title, children }: DocumentProps): VNode {
  const titlePrefix = usePageState().refusedForm ? 'Error: ' : '';
  return (
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={colors.page} />
        <title>{`${titlePrefix}${title} · Plotside`}</title>
        <link rel="icon" href={createPath('assets', ICON_NAME)} />
        <link rel="stylesheet" href={createPath('assets', STYLESHEET_NAME)} />
      </head>
      <body>{children}</body>
    </html>
  );
}

function Confirmation(): VNode | null {
  const { confirmation } = usePageState();
  return confirmation ? <Notice tone="success">{confirmation}</Notice> : null;
}

function BrandLink({ caption }: { caption?: string }): VNode {
  return (
    <a class="brand" href={ROSTER_PATH}>
      <BrandMark />
      <span>
        <strong>Plotside</strong> {caption && <small>{caption}</small>}
      </span>
    </a>
  );
}

/** A page without navigation. `children` hold its heading. */
export function PlainLayout({ title, children }: DocumentProps): VNode {
  return (
    <HtmlDocument title={title}>
      <main class="plain stack">
        <BrandLink />
        <Confirmation />
        {children}
      </main>
    </HtmlDocument>
  );
}

export function PageLayout({
  section,
  title,
  subtitle,
  backPath,
  children,
}: PageLayoutProps): VNode {
  const { session } = usePageState();
  return (
    <HtmlDocument title={title}>
      <header class="masthead">
        <BrandLink caption={session?.orgName} />
        <nav aria-label="Sections">
          {Object.entries(SECTIONS).map(([name, { label, icon, path }]) => (
            <a href={path} aria-current={name === section ? 'page' : undefined}>
              <LineIcon icon={icon} />
              {label}
            </a>
          ))}
        </nav>
        <a class="account" href={createPath('account')}>
          <IconCircle icon={UserRound} />
          <span class="account-text">
            <strong>Your account</strong> <small>{session?.actorName}</small>
          </span>
        </a>
      </header>
      <main class="page stack">
        <div class="page-heading">
          {backPath && (
            <a class="round-button" href={backPath} aria-label="Back">
              <LineIcon icon={ArrowLeft} />
            </a>
          )}
          <div>
            <h1>{title}</h1>
            {subtitle && <p>{subtitle}</p>}
          </div>
        </div>
        <Confirmation />
        {children}
      </main>
    </HtmlDocument>
  );
}
