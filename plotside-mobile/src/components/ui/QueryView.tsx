import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { MessageView } from './MessageView';
import { RowSkeletons } from './RowSkeletons';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  children(data: Data): ReactNode;
  /** Classes of the skeletons' container, such as the page margin. */
  skeletonClassName?: string;
}

/** Renders a local read: skeletons while it loads, a retry if it fails, then `children`. */
export function QueryView<Data>({
  query,
  children,
  skeletonClassName,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) {
    return (
      <View className={skeletonClassName}>
        <RowSkeletons />
      </View>
    );
  }
  return (
    <MessageView
      icon={CircleAlert}
      tone="danger"
      title={commonStrings.readFailedTitle}
      reason={commonStrings.readFailedReason}
      action={{ label: commonStrings.tryAgain, onPress: () => query.refetch() }}
    />
  );
}
