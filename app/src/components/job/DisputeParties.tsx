import { formatPhoneNumber, getThreadId, paths, type Job } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/core/useLiveData';
import { joinParts } from '../../lib/format';
import { callPhone } from '../../lib/deviceActions';
import { IconButton, ListGroup, ListRow } from '../ui';

function PartyContactRow({ userId, party }: { userId: string; party: 'customer' | 'pro' }): ReactElement {
  const { t } = useTranslation();
  const resource = useLiveDocument(paths.user(userId));
  const icon = party === 'pro' ? 'tool' : 'user';
  const roleLabel = t(`job.dispute.party.${party}`);
  if (resource.status !== 'ready') return <ListRow icon={icon} title={roleLabel} />;

  const user = resource.data;
  const phone = user?.phone;
  const name = user?.display_name || t('common.formerUser');
  return (
    <ListRow
      icon={icon}
      title={name}
      description={joinParts([roleLabel, phone ? formatPhoneNumber(phone) : user?.email])}
      trailing={
        phone && (
          <IconButton
            icon="phone"
            label={`${t('job.contact.call')}, ${name}`}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}

/** How an operator reaches both sides, and their chat while the dispute is open. */
export function DisputeParties({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <PartyContactRow userId={job.customer_id} party="customer" />
      <PartyContactRow userId={job.pro_id} party="pro" />
      {job.status === 'disputed' && (
        <ListRow
          icon="message-circle"
          title={t('job.dispute.readChat')}
          description={t('job.dispute.readChatNote')}
          onPress={() => navigation.navigate('Chat', { threadId: getThreadId(job.request_id, job.pro_id) })}
        />
      )}
    </ListGroup>
  );
}
