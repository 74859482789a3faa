import { formatAddress, formatPhoneNumber, paths, type Job, type RequestContact } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getData, mapResource, type Resource } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useIsStacked } from '../../hooks/ui/typography';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { getLanguage, localizeText } from '../../lib/i18n';
import { callPhone, copyText, openInMaps } from '../../lib/deviceActions';
import {
  Avatar,
  Button,
  Card,
  CardsSkeleton,
  Column,
  Divider,
  Footnote,
  IconButton,
  ResourceView,
  Row,
  Text,
  type IconName,
} from '../ui';

interface PartyRowProps {
  name: string | undefined;
  description: string;
  isVerified?: boolean;
  onChat: () => void;
}

function PartyRow({ name, description, isVerified, onChat }: PartyRowProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const shownName = name || t('common.formerUser');
  const descriptionText = (
    <Text variant="secondary" color="textSecondary">
      {description}
    </Text>
  );
  return (
    <Column>
      <Row gap="md">
        {!isStacked && <Avatar name={shownName} isVerified={isVerified} />}
        <Column grow gap="xxs">
          <Text variant="title">{shownName}</Text>
          {!isStacked && descriptionText}
        </Column>
        <IconButton icon="message-circle" label={t('job.action.chat')} onPress={onChat} />
      </Row>
      {/* With large text a phone number needs the full width. */}
      {isStacked && descriptionText}
    </Column>
  );
}

export function JobProCard({ job, onChat }: { job: Job; onChat: () => void }): ReactElement {
  const { t } = useTranslation();
  const profile = getData(useLiveDocument(paths.pro(job.pro_id)));
  return (
    <Card>
      <PartyRow
        name={job.pro_name}
        description={t('job.party.pro')}
        isVerified={profile?.status === 'verified'}
        onChat={onChat}
      />
    </Card>
  );
}

function ContactDetails({ contact, onChat }: { contact: RequestContact; onChat: () => void }): ReactElement {
  const { t } = useTranslation();
  const { address, phone, customer_name } = contact;
  const addressText = formatAddress(address, getLanguage());
  const isNarrow = useIsNarrow();
  const getIcon = (icon: IconName): IconName | undefined => (isNarrow ? undefined : icon);
  const buttonProps = { variant: 'soft', size: 'small', style: { flexGrow: 1 } } as const;
  return (
    <>
      <PartyRow
        name={customer_name}
        description={phone ? formatPhoneNumber(phone) : t('job.party.customer')}
        onChat={onChat}
      />
      <Divider />
      <Column gap="xxs">
        <Text variant="secondary" color="textSecondary">
          {t('job.contact.address')}
        </Text>
        <Text selectable variant="title">
          {addressText}
        </Text>
      </Column>
      <Row wrap>
        <Button
          {...buttonProps}
          icon={getIcon('copy')}
          label={t('job.contact.copy')}
          onPress={() => copyText(addressText, t('job.contact.copied'))}
        />
        {phone && (
          <Button
            {...buttonProps}
            icon={getIcon('phone')}
            label={t('job.contact.call')}
            onPress={() => callPhone(phone)}
          />
        )}
        <Button
          {...buttonProps}
          icon={getIcon('map')}
          label={t('job.contact.openMap')}
          onPress={() => openInMaps(address)}
        />
      </Row>
    </>
  );
}

interface JobCustomerCardProps {
  job: Job;
  contact: Resource<RequestContact | null>;
  onChat: () => void;
}

export function JobCustomerCard({ job, contact, onChat }: JobCustomerCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ResourceView
      resource={mapResource(contact, (details) => ({ details }))}
      skeleton={<CardsSkeleton cardCount={1} />}
    >
      {({ details }) => (
        <Card>
          {details ? (
            <ContactDetails contact={details} onChat={onChat} />
          ) : (
            <>
              <PartyRow
                name={t('job.party.customer')}
                description={localizeText(job.request.district.name)}
                onChat={onChat}
              />
              <Footnote icon="lock" text={t('job.contact.closed')} />
            </>
          )}
        </Card>
      )}
    </ResourceView>
  );
}
