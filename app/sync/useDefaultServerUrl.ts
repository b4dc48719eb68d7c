import { useServices } from '@/contexts/ServicesContext';
import { parseServerAddress } from '@/lib/sync/server-address';

/** Undefined if the build has no valid address, in which case the owner enters one. */
export function useDefaultServerUrl(): string | undefined {
  const result = parseServerAddress(useServices().defaultSyncAddress ?? '');
  return result.status === 'valid' ? result.serverUrl : undefined;
}
