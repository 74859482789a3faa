import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import { CheckMark, IconButton, ListGroup, Row, Text, Touchable } from '../ui';

export const CONSENTS = ['agrees_to_terms', 'agrees_to_privacy', 'is_14_or_older'] as const;
export type Consent = (typeof CONSENTS)[number];

const DOCUMENTS = { agrees_to_terms: 'terms', agrees_to_privacy: 'privacy', is_14_or_older: null } as const;

interface ConsentOptionProps {
  label: string;
  variant?: 'body' | 'section';
  isChecked: boolean;
  onPress: () => void;
}

function ConsentOption({ label, variant, isChecked, onPress }: ConsentOptionProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      haptic="selection"
      onPress={onPress}
      style={styles.option}
    >
      <CheckMark isChecked={isChecked} />
      <Text grow variant={variant}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ConsentListProps {
  acceptedConsents: Consent[];
  onChange: (acceptedConsents: Consent[]) => void;
}

export function ConsentList({ acceptedConsents, onChange }: ConsentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAll = acceptedConsents.length === CONSENTS.length;
  return (
    <>
      <ListGroup>
        <Row>
          <ConsentOption
            variant="section"
            label={t('auth.consent.all')}
            isChecked={hasAll}
            onPress={() => onChange(hasAll ? [] : [...CONSENTS])}
          />
        </Row>
      </ListGroup>
      <ListGroup>
        {CONSENTS.map((consent) => {
          const document = DOCUMENTS[consent];
          return (
            <Row key={consent}>
              <ConsentOption
                label={t(`auth.consent.${consent}`)}
                isChecked={acceptedConsents.includes(consent)}
                onPress={() => onChange(xor(acceptedConsents, [consent]))}
              />
              {document && (
                <IconButton
                  icon="chevron-right"
                  variant="plain"
                  label={t('auth.consent.read', { title: t(`legal.${document}.title`) })}
                  onPress={() => navigation.navigate('Policy', { document })}
                />
              )}
            </Row>
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: SPACE.md,
  },
});
