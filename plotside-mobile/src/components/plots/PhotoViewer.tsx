import { colors } from '@plotside/core/tokens';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/strings/common';
import { entryStrings } from '../../constants/strings/entries';
import { errorStrings } from '../../constants/strings/errors';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { getServiceErrorCode } from '../../services/service-error';
import { AppText } from '../ui/AppText';
import { BusyIndicator } from '../ui/BusyIndicator';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  mediaId: string;
  caption?: string;
  onClose(): void;
}

/** A full-screen photo, open while it is mounted. */
export function PhotoViewer({ mediaId, caption, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { data: uri, error, isPending, refetch } = usePhotoUri(mediaId);
  return (
    <Portal>
      <StatusBar style="light" />
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={commonStrings.dismissSheet}
        style={{ marginTop: 0, marginBottom: 0 }}
        contentContainerStyle={{ height: '100%', backgroundColor: colors.ink.primary }}
      >
        <View
          role="dialog"
          aria-label={entryStrings.kinds.photo}
          className="flex-1 justify-center"
          style={{ paddingBottom: insets.bottom }}
        >
          {uri !== undefined && (
            <ZoomablePhoto uri={uri} label={caption ?? entryStrings.kinds.photo} />
          )}
          {isPending && <BusyIndicator color={colors.ink.inverse} />}
          {error && (
            <View className="px-page">
              <Notice
                tone="neutral"
                message={errorStrings.reasons[getServiceErrorCode(error)]}
                action={{ label: commonStrings.tryAgain, onPress: refetch }}
              />
            </View>
          )}
          {caption ? (
            <AppText tone="inverse" numberOfLines={4} className="p-page text-center">
              {caption}
            </AppText>
          ) : null}
          <View className="absolute right-page mt-2" style={{ top: insets.top }}>
            <RoundButton icon={X} label={commonStrings.close} onPress={onClose} />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}
