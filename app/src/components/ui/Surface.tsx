import type { ReactElement, ReactNode } from 'react';

import { ColorSchemeContext, useSurfaceScheme } from '../../hooks/ui/theme';

/** Gives its children the dark palette in both themes. */
export function DarkSurface({ children }: { children: ReactNode }): ReactElement {
  return <ColorSchemeContext value="dark">{children}</ColorSchemeContext>;
}

/** While `isInverse`, gives its children the opposite palette, for a surface in the `text` color. */
export function InverseSurface({
  isInverse = true,
  children,
}: {
  isInverse?: boolean;
  children: ReactNode;
}): ReactElement {
  const scheme = useSurfaceScheme();
  const oppositeScheme = scheme === 'light' ? 'dark' : 'light';
  return <ColorSchemeContext value={isInverse ? oppositeScheme : scheme}>{children}</ColorSchemeContext>;
}
