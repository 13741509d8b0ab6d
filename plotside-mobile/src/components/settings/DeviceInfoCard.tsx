import type { ReactElement } from 'react';
import { View } from 'react-native';
import { settingsStrings } from '../../constants/strings/settings';
import { useAdapters } from '../../hooks/useAdapters';
import { useOrganisation } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatBytes, formatDate } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';

export function DeviceInfoCard(): ReactElement {
  const { deviceInfo } = useAdapters();
  const { device } = useOrganisation();
  const freeBytes = useSyncStatus((status) => status.freeBytes);
  const labels = settingsStrings.deviceFields;
  const values = {
    [labels.organisation]: device.orgName,
    [labels.model]: deviceInfo.name,
    [labels.approved]: formatDate(device.approvedAt),
    [labels.samplePrefix]: device.samplePrefix,
    ...(freeBytes !== null && { [labels.freeStorage]: formatBytes(freeBytes) }),
    [labels.appVersion]: deviceInfo.appVersion,
    [labels.deviceId]: device.deviceId,
  };
  return (
    <RowGroup>
      {Object.entries(values).map(([label, value]) => (
        <View key={label} className="flex-row gap-card px-card py-3">
          <AppText tone="secondary">{label}</AppText>
          <AppText selectable weight="medium" className="flex-1 text-right">
            {value}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}
