import Expand from 'lucide-react-native/icons/expand';
import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { mapStrings } from '../../constants/strings/map';
import { useMapFocus, useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { AccuracyChip } from '../position/AccuracyChip';
import { AppliedOffsetChip } from '../position/AppliedOffsetChip';
import { RoundButton } from '../ui/RoundButton';

/** The position chips and camera buttons along the bottom of the map. */
export const MapControls = memo(function MapControls(): ReactElement {
  const { plots } = useOpenTrial();
  const { setFollowMode, showPlots } = useMapFocusService();
  const isFollowing = useMapFocus((state) => state.followMode === 'on');
  return (
    <View pointerEvents="box-none" className="mt-auto flex-row items-end gap-2">
      <View pointerEvents="box-none" className="flex-1 gap-2">
        <AppliedOffsetChip />
        <AccuracyChip />
      </View>
      <RoundButton
        icon={Expand}
        label={mapStrings.showWholeTrial}
        onPress={() => showPlots(plots)}
      />
      <RoundButton
        icon={Navigation}
        label={mapStrings.followMe}
        isChecked={isFollowing}
        onPress={() => setFollowMode(isFollowing ? 'off' : 'on')}
      />
    </View>
  );
});
