import type { BarcodeDetector, BarcodeDetectorOptions } from 'barcode-detector';
import { CONTROL_URL } from '../addresses';

const ZXING_OVERRIDES = { locateFile: (fileName: string) => `${CONTROL_URL}/${fileName}` };

async function loadDetector(options: BarcodeDetectorOptions): Promise<BarcodeDetector> {
  const library = await import('barcode-detector');
  library.prepareZXingModule({ overrides: ZXING_OVERRIDES });
  return new library.BarcodeDetector(options);
}

class LazyBarcodeDetector {
  private detector: Promise<BarcodeDetector> | undefined;

  constructor(private readonly options: BarcodeDetectorOptions) {}

  async detect(image: ImageBitmapSource): ReturnType<BarcodeDetector['detect']> {
    this.detector ??= loadDetector(this.options);
    return (await this.detector).detect(image);
  }
}

/**
 * In a browser without `BarcodeDetector`, expo-camera downloads a decoder from a CDN. This polyfill
 * loads the same decoder from the control server, when the first frame is scanned.
 */
export function installBarcodeDetector(): void {
  if ('BarcodeDetector' in globalThis) return;
  Object.assign(globalThis, { BarcodeDetector: LazyBarcodeDetector });
}
