import type { WorkRequest } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE } from '../../constants/layout';
import { localizeText } from '../../lib/i18n';
import { formatPreferredDates, formatSymptoms, formatTaskDetails } from '../../lib/request/details';
import { formatTask } from '../../lib/request/summary';
import { MaterialLines } from '../material/MaterialLines';
import { PhotoGallery } from '../media/PhotoGallery';
import { Card, Column, IllustrationTile, ItemRow, ListGroup, Text } from '../ui';
import { FactRow } from './FactRow';

interface RequestFactsProps {
  request: Pick<
    WorkRequest,
    | 'space_type'
    | 'tasks'
    | 'symptom_codes'
    | 'photo_keys'
    | 'preferred_dates'
    | 'district'
    | 'note'
    | 'materials'
  >;
  /** The exact address, which replaces the district for a reader who may see it. */
  address?: string;
}

/** The space, tasks, details, symptoms, photos, dates, district, note and picked materials of a request, for any role. */
export function RequestFacts({ request, address }: RequestFactsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <ListGroup>
        <Column gap="md" style={{ paddingVertical: SPACE.lg }}>
          {request.tasks.map((task) => (
            <ItemRow
              key={task.id}
              leading={<IllustrationTile name={`task_${task.category}`} />}
              title={formatTask(task)}
              description={formatTaskDetails(task) || undefined}
            />
          ))}
          {request.photo_keys.length > 0 && (
            <PhotoGallery mediaKeys={request.photo_keys} label={t('request.facts.photoLabel')} />
          )}
        </Column>
        {request.symptom_codes.length > 0 && (
          <FactRow label={t('request.facts.symptoms')} value={formatSymptoms(request.symptom_codes)} />
        )}
        <FactRow label={t('request.facts.space')} value={t(`common.space.${request.space_type}`)} />
        <FactRow
          label={t(address ? 'request.facts.address' : 'request.facts.district')}
          value={address ?? localizeText(request.district.name)}
        />
        <FactRow label={t('request.facts.dates')} value={formatPreferredDates(request.preferred_dates)} />
        {request.note ? (
          <FactRow label={t('request.facts.note')}>
            <Text>{request.note}</Text>
          </FactRow>
        ) : null}
      </ListGroup>
      {request.materials.length > 0 && (
        <Card>
          <Text role="heading" variant="secondaryStrong" color="textSecondary">
            {t('request.facts.pickedMaterials')}
          </Text>
          <MaterialLines lines={request.materials} />
        </Card>
      )}
    </Column>
  );
}
