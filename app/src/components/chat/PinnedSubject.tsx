import type { Job, Quote } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { GUTTER, SPACE } from '../../constants/layout';
import { useUser } from '../../hooks/core/useUser';
import { useIsStacked } from '../../hooks/ui/typography';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { Amount, Card, Column, Icon, IllustrationTile, Row, Text } from '../ui';

/** The quote or job above the messages. It gives its room to them while the keyboard is open. */
export function PinnedSubject({ quote, job }: { quote: Quote; job: Job | null }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const isStacked = useIsStacked();
  const isNarrow = useIsNarrow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  // The chat is often opened from its subject, and `pop` returns there instead of stacking a second copy.
  function openSubject(): void {
    if (job) navigation.navigate('JobDetail', { jobId: job.id }, { pop: true });
    else
      navigation.navigate(role === 'pro' ? 'ProQuote' : 'QuoteDetail', { quoteId: quote.id }, { pop: true });
  }
  const { tasks } = quote.request;
  const linkLabel = t(job ? 'chat.pinned.job' : 'chat.pinned.quote');
  // An operator comes from the dispute, and has neither party's screens.
  const isLink = role !== 'operator';

  return (
    <Card onPress={isLink ? openSubject : undefined} style={styles.card}>
      {isStacked ? (
        <Row>
          <Text grow variant="secondaryStrong" numberOfLines={1}>
            {isLink ? linkLabel : formatTasks(tasks)}
          </Text>
          {isLink && <Icon name="chevron-right" color="textSecondary" />}
        </Row>
      ) : (
        <Row gap="md">
          {!isNarrow && <IllustrationTile name={getTasksIllustration(tasks)} size={44} />}
          <Column grow>
            <Text variant="bodyStrong" numberOfLines={1}>
              {formatTasks(tasks)}
            </Text>
            {isLink && (
              <Text variant="caption" color="textSecondary">
                {linkLabel}
              </Text>
            )}
          </Column>
          <Amount krw={quote.total_krw} size="small" />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: SPACE.sm, paddingVertical: 10, paddingLeft: SPACE.md },
});
