import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useIsStacked } from '../../hooks/ui/typography';
import { getLanguage } from '../../lib/i18n';
import { Column, Row, Text } from '../ui';

const LABEL_WIDTHS = { ko: 36, en: 64 };
/** Below these window widths the value has too little room between the label and the action. */
const MIN_THREE_COLUMN_WIDTHS = { ko: 320, en: 360 };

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
  const isNarrow = useWindowDimensions().width < MIN_THREE_COLUMN_WIDTHS[getLanguage()];
  const isStacked = useIsStacked() || (isNarrow && Boolean(action));
  const Container = isStacked ? Column : Row;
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
    <Container gap={isStacked ? 'xxs' : 'md'} style={styles.row}>
      {isStacked ? (
        <Row>
          {labelText}
          {action}
        </Row>
      ) : (
        labelText
      )}
      <Column grow={!isStacked} gap="xxs" style={[styles.value, isStacked && styles.stackedValue]}>
        {value ? <Text variant="bodyStrong">{value}</Text> : null}
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {children}
      </Column>
      {!isStacked && action}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACE.xs },
  value: { paddingVertical: SPACE.sm },
  stackedValue: { paddingTop: 0 },
});
