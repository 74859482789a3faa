import { getWeekdayIndex, type CalendarDate } from '@bulbit/domain';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RADIUS, SPACE } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/ui/theme';
import { useIsStacked } from '../../../hooks/ui/typography';
import { formatDate, formatWeekday, joinParts } from '../../../lib/format';
import { playHaptic } from '../../../lib/haptics';
import { WEEKDAY_INDEXES } from '../../../lib/request/calendar';
import { Card, Chip, Row, Text } from '../../ui';

const SUNDAY_INDEX = 0;

interface DateButtonProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A `Pressable`, because mounting three weeks of animated `Touchable`s delays the step change. */
function DateButton({ date, isToday, isSelected, onPress }: DateButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unselectedColor = getWeekdayIndex(date) === SUNDAY_INDEX ? 'danger' : 'text';
  const color = isSelected ? 'onText' : unselectedColor;
  const dayNumber = Number(date.slice(8));
  const caption = isToday ? t('common.today') : dayNumber === 1 && formatDate(date, 'month');
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinParts([formatDate(date), isToday && caption])}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed, isSelected && styles.selected]}
    >
      <Text variant="numeralSmall" color={color}>
        {dayNumber}
      </Text>
      {caption && (
        <Text variant="tabLabel" color={color} numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

interface DateGridProps {
  weeks: CalendarDate[][];
  today: CalendarDate;
  selectedDates: CalendarDate[];
  onToggle: (date: CalendarDate) => void;
}

/** The coming weeks as a calendar. With large text the seven columns give way to a list of chips. */
export function DateGrid({ weeks, today, selectedDates, onToggle }: DateGridProps): ReactElement {
  const styles = useStyles();
  const comingDates = weeks.flat().filter((date) => date >= today);

  if (useIsStacked()) {
    return (
      <Row wrap>
        {comingDates.map((date) => (
          <Chip
            key={date}
            role="checkbox"
            label={formatDate(date)}
            isSelected={selectedDates.includes(date)}
            onPress={() => onToggle(date)}
          />
        ))}
      </Row>
    );
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Text variant="title" style={styles.month}>
        {joinParts(uniq(comingDates.map((date) => formatDate(date, 'month'))))}
      </Text>
      <Row aria-hidden gap="xxs">
        {WEEKDAY_INDEXES.map((index) => (
          <Text
            key={index}
            grow
            variant="caption"
            align="center"
            color={index === SUNDAY_INDEX ? 'danger' : 'textSecondary'}
          >
            {formatWeekday(index)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="xxs">
          {week.map((date) =>
            date < today ? (
              <View key={date} style={styles.cell} />
            ) : (
              <DateButton
                key={date}
                date={date}
                isToday={date === today}
                isSelected={selectedDates.includes(date)}
                onPress={() => onToggle(date)}
              />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  month: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  cell: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  pressed: { backgroundColor: palette.control },
  selected: { backgroundColor: palette.text },
}));
