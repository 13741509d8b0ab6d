import type { SyncState } from '@plotside/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { entryStrings } from '../../constants/strings/entries';
import { StatusTag } from '../ui/StatusTag';

const APPEARANCES = {
  sent: { icon: Check, tone: 'success' },
  queued: { icon: Clock, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

export function SyncStateTag({ syncState }: { syncState: SyncState }): ReactElement {
  return <StatusTag label={entryStrings.syncStates[syncState]} {...APPEARANCES[syncState]} />;
}
