import type { Category } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/ui/typography';
import { Card, IllustrationTile, Row, Text } from '../../ui';

const TILE_CATEGORIES: Category[] = ['lighting', 'outlet_switch', 'breaker_panel', 'leakage_check'];

/** Each tile opens the wizard with its task selected. */
export function TaskTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  return (
    <Row wrap={isStacked} align="stretch">
      {TILE_CATEGORIES.map((category) => (
        <Card
          key={category}
          gap="sm"
          onPress={() => navigation.navigate('RequestWizard', { category })}
          style={[styles.tile, isStacked && styles.halfWidth]}
        >
          <IllustrationTile name={`task_${category}`} size={48} />
          <Text variant="captionStrong" align="center">
            {t(`common.categoryShort.${category}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingHorizontal: SPACE.xxs,
    paddingVertical: SPACE.md,
  },
  halfWidth: { flexBasis: '40%' },
});
