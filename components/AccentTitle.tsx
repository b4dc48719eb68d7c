import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';

import { AppText } from './AppText';

type Props = {
  /** Translated text that marks the green phrase with `<accent>…</accent>`, or the name with `<name/>`. */
  markup: string;
  name?: string;
};

/** `name` is passed as a prop, not interpolated, so that it is never parsed as markup. */
function AccentName({ name }: Pick<Props, 'name'>): ReactNode {
  return (
    <AppText variant="title" color="accent">
      {name}
    </AppText>
  );
}

export function AccentTitle({ markup, name }: Props): ReactNode {
  return (
    <AppText variant="title" role="heading">
      <Trans
        defaults={markup}
        components={{
          accent: <AppText variant="title" color="accent" />,
          name: <AccentName name={name} />,
        }}
      />
    </AppText>
  );
}
