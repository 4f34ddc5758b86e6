import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { radii, sizes, space, themedStyles } from '@/theme';

import { type ScannerProps } from '../scanner';

// The camera reports a code many times a second, with gaps while it shakes or refocuses.
const OUT_OF_VIEW_MS = 3000;

function Viewfinder({ onScan, isPaused }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLit, setIsLit] = useState(false);
  const lastSeen = useRef(new Map<string, number>());

  function see({ data: code }: BarcodeScanningResult): void {
    const inView = lastSeen.current;
    const now = Date.now();
    for (const [each, at] of inView) if (now - at > OUT_OF_VIEW_MS) inView.delete(each);
    const isNew = !inView.has(code);
    if (isNew && isPaused) return;
    inView.set(code, now);
    if (isNew) onScan(code);
  }

  return (
    <View style={styles.viewfinder}>
      <CameraView
        accessible
        aria-label={t('door.camera')}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        enableTorch={isLit}
        onBarcodeScanned={see}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        look="floating"
        icon={isLit ? 'flashlight' : 'flashlight-outline'}
        label={t(isLit ? 'door.torchOff' : 'door.torchOn')}
        onPress={() => setIsLit(!isLit)}
      />
    </View>
  );
}

export function DeviceScanner(props: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [permission, ask, readAgain] = useCameraPermissions({ request: true });

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readAgain();
    });
    return () => watch.remove();
  }, [readAgain]);

  if (!permission) return <View style={styles.viewfinder} />;
  if (permission.granted) return <Viewfinder {...props} />;
  return (
    <Notice
      tone="caution"
      icon="camera"
      title={t('door.cameraOff')}
      message={t('door.cameraOffHint')}
    >
      <Button
        compact
        label={t(permission.canAskAgain ? 'door.allowCamera' : 'door.openSettings')}
        onPress={permission.canAskAgain ? ask : openSettings}
      />
    </Notice>
  );
}

const useStyles = themedStyles((colors) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: sizes.emblem,
    alignItems: 'flex-end',
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.night,
  },
}));
