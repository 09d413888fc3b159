import type { PlatformAdapters, ScannerProps } from '@/shared/platform';
import { nativeAdapters } from '@/shared/platform/native';
import { createFakeDevice } from '@/testing/fake-device';

const sampleSource = createFakeDevice();
const NativeScanner = nativeAdapters.camera.Scanner;
const SampleScanner = sampleSource.adapters.camera.Scanner;

function ScannerWithSamples(props: ScannerProps) {
  return (
    <>
      <NativeScanner {...props} />
      <SampleScanner {...props} />
    </>
  );
}

const adapters: PlatformAdapters = {
  ...nativeAdapters,
  camera: { ...nativeAdapters.camera, Scanner: ScannerWithSamples },
};

/** The real hardware, with a camera that also reads the developer panel's sample documents. */
export const nativeDevice = { adapters, presentScan: sampleSource.presentScan };
