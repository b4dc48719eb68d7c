import type { PropsWithChildren, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getFontScaleLimit } from './font-scale-limit';

type Props = {
  /** Translated text that marks the green phrase with `<accent>…</accent>`, or the name with `<name/>`. */
  markup: string;
  name?: string;
};

/** `name` is passed as a prop, not interpolated, so that it is never parsed as markup. */
function Accent({ name, children }: PropsWithChildren<Pick<Props, 'name'>>): ReactNode {
  const { colors } = useTheme();
  return <Text style={{ color: colors.accent }}>{name ?? children}</Text>;
}

export function AccentTitle({ markup, name }: Props): ReactNode {
  const words = `${markup.replace(/<.+?>/g, '')} ${name ?? ''}`;
  return (
    <AppText
      variant="title"
      role="heading"
      maxFontSizeMultiplier={getFontScaleLimit(words, 'title')}
    >
      <Trans defaults={markup} components={{ accent: <Accent />, name: <Accent name={name} /> }} />
    </AppText>
  );
}
