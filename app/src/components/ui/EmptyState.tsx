import type { ReactElement } from 'react';

import type { IllustrationName } from '../../constants/illustrations';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook, useSurfaceScheme } from '../../hooks/ui/theme';
import { Button } from './Button';
import { IllustrationTile } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, body, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isLight = useSurfaceScheme() === 'light';
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IllustrationTile name={illustration} size={104} style={[styles.tile, isLight && styles.lightTile]} />
      <Column gap="xs">
        <Text variant="title" align="center">
          {title}
        </Text>
        {body && (
          <Text variant="secondary" color="textSecondary" align="center">
            {body}
          </Text>
        )}
      </Column>
      {action && <Button size="small" label={action.label} onPress={action.onPress} />}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flexGrow: 1, paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.md },
  tile: { borderRadius: RADIUS.sheet, borderWidth: 1, borderColor: palette.divider },
  // The light theme's tile color equals the page color.
  lightTile: { backgroundColor: palette.card },
}));
