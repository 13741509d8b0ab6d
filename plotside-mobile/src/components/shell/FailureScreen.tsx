import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { ActionButton } from '../ui/ActionButton';
import { MessageView } from '../ui/MessageView';
import { ScreenLayout } from '../ui/ScreenLayout';

interface FailureScreenProps {
  title: string;
  reason: string;
  onRetry(): void;
}

export function FailureScreen({ title, reason, onRetry }: FailureScreenProps): ReactElement {
  return (
    <ScreenLayout
      title={commonStrings.appName}
      footer={<ActionButton label={commonStrings.tryAgain} onPress={onRetry} />}
    >
      <MessageView icon={CircleAlert} tone="danger" title={title} reason={reason} />
    </ScreenLayout>
  );
}
