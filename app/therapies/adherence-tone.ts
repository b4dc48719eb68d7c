import type { Tone } from '@/constants/palette';
import { type DoseSummary, isAdherent } from '@/lib/rules/doses/adherence';

export function getAdherenceTone(summary: DoseSummary): Tone {
  if (summary.expectedCount === 0) return 'neutral';
  return isAdherent(summary) ? 'good' : 'fair';
}
