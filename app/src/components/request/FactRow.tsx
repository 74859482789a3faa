import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useIsStacked } from '../../hooks/ui/typography';
import { getLanguage } from '../../lib/i18n';
import { AdaptiveCell, AdaptiveRow, Row, Text } from '../ui';

const LABEL_WIDTHS = { ko: 36, en: 64 };

interface FactRowProps {
  label: string;
  value?: string;
  /** A second, quieter line. */
  description?: string;
  /** A small button at the right edge. */
  action?: ReactNode;
  children?: ReactNode;
}

/** One labeled answer of a request, as a row of a `ListGroup`. */
export function FactRow({ label, value, description, action, children }: FactRowProps): ReactElement {
  const isStacked = useIsStacked();
  const labelText = (
    <Text
      variant="secondary"
      color="textSecondary"
      grow={isStacked}
      style={{ minWidth: LABEL_WIDTHS[getLanguage()] }}
    >
      {label}
    </Text>
  );
  return (
    <AdaptiveRow gap={isStacked ? 'xxs' : 'md'} style={styles.row}>
      {isStacked ? (
        <Row>
          {labelText}
          {action}
        </Row>
      ) : (
        labelText
      )}
      <AdaptiveCell gap="xxs" style={[styles.value, isStacked && styles.stackedValue]}>
        {value ? <Text variant="bodyStrong">{value}</Text> : null}
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {children}
      </AdaptiveCell>
      {!isStacked && action}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACE.xs },
  value: { paddingVertical: SPACE.sm },
  stackedValue: { paddingTop: 0 },
});
