import { type BarcodeScanningResult, type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraAdapter, ScannerProps } from '../types';
import { toPermissionStatus } from './permission';

/** Boarding passes use the first three formats; cards and printed vouchers also use Code 128. */
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['pdf417', 'qr', 'aztec', 'code128'] };

/** On Android `data` can be incomplete, and a missing `raw` arrives as the string "null". */
function getBarcodeText({ raw, data }: BarcodeScanningResult): string {
  return raw && raw !== 'null' ? raw : data;
}

function Scanner({ facing, isTorchOn, onScan }: ScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={(result) => onScan(getBarcodeText(result))}
    />
  );
}

export const camera: CameraAdapter = {
  Scanner,
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
};
