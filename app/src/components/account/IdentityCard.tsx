import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatUserContact } from '../../lib/account/formatUserContact';
import { AdaptiveCell, AdaptiveRow, Avatar, Button, HeroCard, IconButton, InverseSurface, Text } from '../ui';
import { NameSheet } from './NameSheet';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isStacked = useIsStacked();
  const [isEditing, setIsEditing] = useState(false);
  const editProps = { label: t('account.profile.changeName'), onPress: () => setIsEditing(true) };
  return (
    <>
      <HeroCard>
        <AdaptiveRow gap="md">
          {!isStacked && (
            <InverseSurface>
              <Avatar name={user.display_name} size={52} />
            </InverseSurface>
          )}
          <AdaptiveCell gap="xxs">
            <Text variant="captionStrong" color="brand">
              {t(`account.roles.${user.role}`)}
            </Text>
            <Text variant="section">{user.display_name}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatUserContact(user)}
            </Text>
          </AdaptiveCell>
          {isStacked ? (
            <Button size="small" variant="outline" {...editProps} />
          ) : (
            <IconButton icon="edit-2" shape="round" {...editProps} />
          )}
        </AdaptiveRow>
      </HeroCard>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
