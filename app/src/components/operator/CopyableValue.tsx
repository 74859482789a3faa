import type { ReactElement } from 'react';

import type { TypeVariant } from '../../constants/typography';
import { copyText } from '../../lib/deviceActions';
import { Column, IconButton, Row, Text } from '../ui';

interface CopyableValueProps {
  label: string;
  value: string;
  variant: TypeVariant;
  copyLabel: string;
  /** The toast that confirms the copy. */
  copiedText: string;
}

/** A value that an operator pastes into another system. */
export function CopyableValue({
  label,
  value,
  variant,
  copyLabel,
  copiedText,
}: CopyableValueProps): ReactElement {
  return (
    <Row>
      <Column grow gap="xxs">
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text selectable variant={variant}>
          {value}
        </Text>
      </Column>
      <IconButton icon="copy" label={copyLabel} onPress={() => copyText(value, copiedText)} />
    </Row>
  );
}
