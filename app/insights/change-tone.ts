import type { Tone } from '@/constants/palette';
import {
  type ChangeDirection,
  getChangeDirection,
  type MeanChange,
} from '@/lib/rules/insights/measure-changes';

const CHANGE_TONES: Record<ChangeDirection, Tone> = {
  higher: 'good',
  lower: 'fair',
  unchanged: 'neutral',
};

export function getChangeTone(change: MeanChange): Tone {
  return CHANGE_TONES[getChangeDirection(change)];
}
