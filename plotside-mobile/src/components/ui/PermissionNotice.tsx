import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../adapters/permission';
import { commonStrings } from '../../constants/strings/common';
import { useAdapters } from '../../hooks/useAdapters';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  icon: LucideIcon;
  status: PermissionStatus;
  /** Why the app needs the permission; shown before the system asks. */
  explanation: string;
  /** What no longer works; shown once only the system settings can grant the permission. */
  deniedExplanation: string;
  requestLabel: string;
  onRequest(): void;
}

export function PermissionNotice({
  icon,
  status,
  explanation,
  deniedExplanation,
  requestLabel,
  onRequest,
}: PermissionNoticeProps): ReactElement | null {
  const { lifecycle } = useAdapters();
  if (status.isGranted) return null;
  if (status.canRequest) {
    const action = { label: requestLabel, onPress: onRequest };
    return <Notice tone="brand" icon={icon} message={explanation} action={action} />;
  }
  const action = { label: commonStrings.openSettings, onPress: lifecycle.openSettings };
  return <Notice tone="warning" icon={icon} message={deniedExplanation} action={action} />;
}
