import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

function renderScanner(onScan = jest.fn()) {
  render(<camera.Scanner facing="back" isTorchOn={false} onScan={onScan} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

test('scans the three boarding pass formats', () => {
  expect(renderScanner().barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['pdf417', 'qr', 'aztec']),
  );
});

test.each([
  ['complete', 'complete'],
  [undefined, 'display value'],
  ['null', 'display value'],
])('a result with raw value %p is reported as %p', (raw, expectedText) => {
  const onScan = jest.fn();

  renderScanner(onScan).onBarcodeScanned({ raw, data: 'display value' });

  expect(onScan).toHaveBeenCalledWith(expectedText);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedStatus);
});
