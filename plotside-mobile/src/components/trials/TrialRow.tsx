import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { trialStrings } from '../../constants/strings/trials';
import type { TrialListItem } from '../../services/trial.service';
import { ListRow } from '../ui/ListRow';
import { StatusTag } from '../ui/StatusTag';
import { OfflineReadinessTag } from './OfflineReadinessTag';

export function TrialRow({ trial, unsentCount }: TrialListItem): ReactElement {
  return (
    <ListRow
      icon={Sprout}
      title={trial.name}
      subtitle={`${trial.season} · ${commonStrings.formatPlotCount(trial.plotCount)}`}
      onPress={() =>
        router.navigate({ pathname: '/trials/[trialId]', params: { trialId: trial.id } })
      }
    >
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <OfflineReadinessTag trial={trial} />
        {trial.archived && (
          <StatusTag tone="neutral" icon={Archive} label={trialStrings.archived} />
        )}
        {unsentCount > 0 && (
          <StatusTag
            tone="warning"
            icon={CloudUpload}
            label={trialStrings.formatUnsentCount(unsentCount)}
          />
        )}
      </View>
    </ListRow>
  );
}
