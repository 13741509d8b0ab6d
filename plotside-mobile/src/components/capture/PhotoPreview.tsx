import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { PhotoThumbnail } from '../plots/PhotoThumbnail';
import { PhotoViewer } from '../plots/PhotoViewer';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';

/** Fills the height that the form leaves with its photo, or with the frame for one. */
export function PhotoPreview({ mediaId }: { mediaId: string | undefined }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!mediaId) {
    return (
      <View className="min-h-32 grow items-center justify-center gap-2 rounded-card border border-dashed border-outline">
        <IconCircle icon={Camera} tone="neutral" diameter={64} />
        <AppText tone="secondary">{captureStrings.noPhoto}</AppText>
      </View>
    );
  }
  return (
    <>
      <PhotoThumbnail
        mediaId={mediaId}
        contentFit="contain"
        className="min-h-32 grow rounded-card"
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && <PhotoViewer mediaId={mediaId} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
