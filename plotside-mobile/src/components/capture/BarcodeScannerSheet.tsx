import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { commonStrings } from '../../constants/strings/common';
import { useAdapters } from '../../hooks/useAdapters';
import { usePermission } from '../../hooks/usePermission';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { RoundButton } from '../ui/RoundButton';
import { SheetDialog } from '../ui/SheetDialog';

interface BarcodeScannerSheetProps {
  title: string;
  /** Called once. */
  onScan(text: string): void;
  onClose(): void;
}

function Viewfinder({ onScan }: Pick<BarcodeScannerSheetProps, 'onScan'>): ReactElement {
  const { BarcodeView, haptics } = useAdapters();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasScannedRef = useRef(false);

  function acceptBarcode(text: string): void {
    if (hasScannedRef.current || !text.trim()) return;
    hasScannedRef.current = true;
    haptics.playHaptic('selection');
    onScan(text.trim());
  }

  if (hasFailed) {
    const action = { label: commonStrings.tryAgain, onPress: () => setHasFailed(false) };
    return <Notice tone="danger" message={captureStrings.scannerFailed} action={action} />;
  }
  return (
    <>
      <View className="aspect-square items-center justify-center overflow-hidden rounded-card bg-ink-primary">
        <BarcodeView
          isTorchOn={isTorchOn}
          onScan={acceptBarcode}
          onError={() => setHasFailed(true)}
        />
        <View className="h-1/2 w-3/4 rounded-card border-4 border-card" />
        <View className="absolute bottom-3 right-3">
          <RoundButton
            icon={Flashlight}
            label={captureStrings.torch}
            isChecked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <AppText tone="secondary" className="text-center">
        {captureStrings.scannerHint}
      </AppText>
    </>
  );
}

export function BarcodeScannerSheet({
  title,
  onScan,
  onClose,
}: BarcodeScannerSheetProps): ReactElement {
  const { status, requestPermission } = usePermission(useAdapters().camera);
  return (
    <SheetDialog title={title} onClose={onClose}>
      {status?.isGranted && <Viewfinder onScan={onScan} />}
      {status && (
        <PermissionNotice
          icon={Camera}
          status={status}
          explanation={captureStrings.scannerExplanation}
          deniedExplanation={captureStrings.scannerDenied}
          requestLabel={captureStrings.allowCamera}
          onRequest={requestPermission}
        />
      )}
    </SheetDialog>
  );
}
