import { colors } from '@plotside/core/tokens';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { entryStrings } from '../../constants/strings/entries';
import { plotStrings } from '../../constants/strings/plots';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { AppText } from '../ui/AppText';
import { BusyIndicator } from '../ui/BusyIndicator';

interface PhotoThumbnailProps {
  mediaId: string;
  contentFit?: 'cover' | 'contain';
  /** Sets the size and the corners. */
  className: string;
  onPress(): void;
}

export function PhotoThumbnail({
  mediaId,
  contentFit,
  className,
  onPress,
}: PhotoThumbnailProps): ReactElement {
  const { data: uri, isError, isPending } = usePhotoUri(mediaId);
  return (
    <Pressable
      role="button"
      aria-label={plotStrings.viewPhoto}
      onPress={() => onPress()}
      className={`items-center justify-center gap-1 overflow-hidden bg-divider active:opacity-80 ${className}`}
    >
      {uri !== undefined && (
        <Image
          source={uri}
          accessibilityLabel={entryStrings.kinds.photo}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isPending && <BusyIndicator />}
      {isError && (
        <>
          <ImageOff color={colors.ink.secondary} size={24} />
          <AppText size="footnote" tone="secondary">
            {plotStrings.photoUnavailable}
          </AppText>
        </>
      )}
    </Pressable>
  );
}
