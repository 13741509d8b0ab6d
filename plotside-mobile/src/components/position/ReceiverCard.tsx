import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { receiverStrings } from '../../constants/strings/position';
import type { ReceiverDevice, ReceiverStatus } from '../../services/position/receiver.service';
import { BusyIndicator } from '../ui/BusyIndicator';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SurfaceCard } from '../ui/SurfaceCard';
import { ReceiverReadings } from './ReceiverReadings';

const BUSY_STATUSES: ReceiverStatus[] = ['connecting', 'awaiting-data', 'reconnecting'];
const PROBLEMS: Partial<Record<ReceiverStatus, { title: string; message: string }>> =
  receiverStrings.problems;

interface ReceiverCardProps {
  device: ReceiverDevice;
  status: ReceiverStatus;
}

export function ReceiverCard({ device, status }: ReceiverCardProps): ReactElement {
  const problem = PROBLEMS[status];
  return (
    <>
      <SurfaceCard>
        <ListRow
          icon={Satellite}
          iconTone={status === 'streaming' ? 'success' : 'neutral'}
          title={device.name ?? receiverStrings.unnamedDevice}
          subtitle={receiverStrings.statuses[status]}
          trailing={BUSY_STATUSES.includes(status) && <BusyIndicator />}
        />
      </SurfaceCard>
      {problem && <Notice tone="warning" {...problem} />}
      {status === 'streaming' && <ReceiverReadings />}
    </>
  );
}
