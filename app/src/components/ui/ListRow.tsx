import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './Illustration';
import { AdaptiveCell, AdaptiveRow, Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ItemRowProps {
  title: string;
  description?: string;
  /** A tile or an avatar. With large text it gives way to the words. */
  leading?: ReactNode;
  /** A badge or an amount. With large text it moves under the title. */
  trailing?: ReactNode;
}

/** The head of a list card: a picture, two lines of text and a status or amount. */
export function ItemRow({ title, description, leading, trailing }: ItemRowProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <AdaptiveRow gap={isStacked ? 'sm' : 'md'}>
      {!isStacked && leading}
      <AdaptiveCell gap="xxs">
        <Text variant="title">{title}</Text>
        {description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </AdaptiveCell>
      {trailing && (
        <Column align={isStacked ? 'flex-start' : 'flex-end'} gap="xs">
          {trailing}
        </Column>
      )}
    </AdaptiveRow>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** The current setting, at the right edge. */
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useIsStacked();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && !isStacked && <IconTile name={icon} size={36} tone={isDestructive ? 'danger' : undefined} />}
      <AdaptiveRow grow gap="xxs">
        <AdaptiveCell>
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {description && (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          )}
        </AdaptiveCell>
        {value && (
          <Text variant="secondary" color="textSecondary" style={!isStacked && styles.value}>
            {value}
          </Text>
        )}
      </AdaptiveRow>
      {trailing}
      {onPress && <Icon name="chevron-right" size={18} color="textSecondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const trackColor = { true: palette.successFill, false: palette.outline };
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={palette.onDanger}
        />
      }
    />
  );
}

/** A card with a divider between its children. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {title && (
        <Text role="heading" variant="secondaryStrong" color="textSecondary" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}

/** A label and its value on one line, for summaries and receipts. */
export function ValueRow({
  label,
  value,
  isStrong,
}: {
  label: string;
  value: ReactNode;
  isStrong?: boolean;
}): ReactElement {
  const isStacked = useIsStacked();
  return (
    <AdaptiveRow
      gap={isStacked ? 'xxs' : 'lg'}
      align={typeof value === 'string' ? 'baseline' : 'center'}
      justify="space-between"
    >
      <Text
        variant={isStrong ? 'bodyStrong' : 'secondary'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={!isStacked && styles.value}
      >
        {label}
      </Text>
      <View style={styles.shrink}>
        {typeof value === 'string' ? (
          <Text variant="bodyStrong" align={isStacked ? 'left' : 'right'}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACE.md },
  value: { maxWidth: '55%' },
  shrink: { flexShrink: 1 },
  group: { gap: 0, paddingVertical: 0 },
  groupTitle: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
});
