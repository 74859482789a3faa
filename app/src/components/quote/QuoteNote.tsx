import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { Text } from '../ui';

export function QuoteNote({ note }: { note: string }): ReactElement {
  return (
    <View style={useStyles().note}>
      <Text variant="secondary" color="textSecondary">
        {note}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  note: { paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: palette.brand },
}));
