import { getRandomBytesAsync } from 'expo-crypto';
import { callServer, type ServiceContext } from './context';

const ENTROPY_BYTE_COUNT = 32;

/** Invalidates the current QR code. The profile listener delivers the new token. */
export async function regenerateQr(context: ServiceContext): Promise<void> {
  const bytes = await getRandomBytesAsync(ENTROPY_BYTE_COUNT);
  const entropy = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await callServer(context, 'regenerateQr', { entropy });
}
