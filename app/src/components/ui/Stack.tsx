import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACE, type SpaceName } from '../../constants/layout';
import { useIsStacked } from '../../hooks/ui/typography';

interface StackProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: StackProps): ReactElement {
  const layout = {
    gap: gap && SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

/** A row that becomes a column when the text is large. */
export function AdaptiveRow({ align = 'center', gap = 'sm', style, ...props }: StackProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <Column
      gap={gap}
      align={isStacked ? 'stretch' : align}
      style={[{ flexDirection: isStacked ? 'column' : 'row' }, style]}
      {...props}
    />
  );
}

/** Fills the free width of an `AdaptiveRow`, and keeps its own height when that row is a column. */
export function AdaptiveCell(props: Omit<StackProps, 'grow'>): ReactElement {
  return <Column grow={!useIsStacked()} {...props} />;
}
