import { getFontScaleLimit } from '@/components/font-scale-limit';

test('lets a heading of short words double', () => {
  expect(getFontScaleLimit('Fish oil', 'heading', 216)).toBe(2);
});

test('stops a long drug name at the width of the line', () => {
  expect(getFontScaleLimit('Methylprednisolone', 'heading', 216)).toBeCloseTo(1.1);
});

test('lets a word wrap at its hyphen', () => {
  expect(getFontScaleLimit('Omega-3-Kapseln', 'heading', 216)).toBe(2);
});

test('never shrinks text below its regular size', () => {
  expect(getFontScaleLimit('Methylprednisolone', 'heading', 100)).toBe(1);
});
