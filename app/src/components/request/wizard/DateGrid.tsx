import { getWeekdayIndex, type CalendarDate } from '@bulbit/domain';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/ui/theme';
import { useIsStacked } from '../../../hooks/ui/typography';
import { formatDate, formatWeekday, joinParts } from '../../../lib/format';
import { WEEKDAY_INDEXES } from '../../../lib/request/calendar';
import { Card, Chip, Column, DimmingTouchable, Text } from '../../ui';

const SUNDAY_INDEX = 0;
/** Below this window width the card takes the gutters too, so that each day stays a full touch target. */
const MIN_INSET_WIDTH = WEEKDAY_INDEXES.length * TOUCH_TARGET + 2 * (GUTTER + SPACE.md);

interface DateButtonProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DateButton({ date, isToday, isSelected, onPress }: DateButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unselectedColor = getWeekdayIndex(date) === SUNDAY_INDEX ? 'danger' : 'text';
  const color = isSelected ? 'onText' : unselectedColor;
  const dayNumber = Number(date.slice(8));
  const caption = isToday ? t('common.today') : dayNumber === 1 && formatDate(date, 'month');
  return (
    <DimmingTouchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinParts([formatDate(date), isToday && caption])}
      haptic="selection"
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text variant="numeralSmall" color={color}>
        {dayNumber}
      </Text>
      {caption && (
        <Text variant="tabLabel" color={color} numberOfLines={1}>
          {caption}
        </Text>
      )}
    </DimmingTouchable>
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
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const comingDates = weeks.flat().filter((date) => date >= today);

  if (useIsStacked()) {
    return (
      <Column gap="sm">
        {comingDates.map((date) => (
          <Chip
            key={date}
            role="checkbox"
            label={formatDate(date)}
            isSelected={selectedDates.includes(date)}
            onPress={() => onToggle(date)}
          />
        ))}
      </Column>
    );
  }

  return (
    <Card gap="xs" style={[styles.card, isNarrow && styles.narrowCard]}>
      <Text variant="title" style={[styles.month, isNarrow && styles.narrowMonth]}>
        {joinParts(uniq(comingDates.map((date) => formatDate(date, 'month'))))}
      </Text>
      <View aria-hidden style={styles.week}>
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
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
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
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  narrowCard: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: SPACE.xs,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  week: { flexDirection: 'row' },
  month: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  narrowMonth: { paddingHorizontal: GUTTER - SPACE.xs },
  cell: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.card,
  },
  selected: { backgroundColor: palette.text },
}));
