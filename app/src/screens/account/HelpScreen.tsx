import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SupportRows } from '../../components/account/SupportRows';
import { Header, Icon, ListGroup, Screen, Text, Touchable } from '../../components/ui';
import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import { useParty } from '../../hooks/core/useUser';
import { POLICY_VALUES } from '../../lib/account/policyValues';

function HelpEntry({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Text grow variant="bodyStrong">
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const audience = useParty();
  const topics = t(`account.help.${audience}`, { returnObjects: true, ...POLICY_VALUES });
  return (
    <Screen header={<Header title={t('account.help.title')} />}>
      {topics.map(({ title, entries }, topicIndex) => (
        <ListGroup key={topicIndex} title={title}>
          {entries.map((entry, index) => (
            <HelpEntry key={index} {...entry} />
          ))}
        </ListGroup>
      ))}
      <SupportRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: SPACE.md,
  },
  answer: { paddingBottom: SPACE.lg },
});
