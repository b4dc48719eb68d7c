import { z } from 'zod';

import type { Localization } from '@/lib/i18n/localization';
import { PAIRING_CODE_LENGTH, parsePairingCode } from '@/lib/sync/pairing-code';
import { parseServerAddress } from '@/lib/sync/server-address';

// Messaging apps copy a whole message, so each field finds its own part of a pasted invitation.
const INVITATION_CODE_PATTERN = /^(\w{4}-){7}\w{4}$/m;
const INVITATION_ADDRESS_PATTERN = /https?:\/\/\S+\s*$/;

/** The output is the group's secret. */
export function createPairingCodeSchema({ t }: Localization): z.ZodType<Uint8Array, string> {
  return z.string().transform((text, context) => {
    const result = parsePairingCode(INVITATION_CODE_PATTERN.exec(text)?.[0] ?? text);
    if (result.status === 'valid') return result.secret;
    context.addIssue(t(`sync.code.${result.status}`, { length: PAIRING_CODE_LENGTH }));
    return z.NEVER;
  });
}

export function createServerUrlSchema({ t }: Localization): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseServerAddress(INVITATION_ADDRESS_PATTERN.exec(text)?.[0] ?? text);
    if (result.status === 'valid') return result.serverUrl;
    context.addIssue(t(`sync.address.${result.status}`));
    return z.NEVER;
  });
}
