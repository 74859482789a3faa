import type { NearbyRequest } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatFirstPreferredDate } from '../../lib/pro/labels';
import { RequestFacts } from '../request/RequestFacts';
import { Card, Column, Icon, IllustrationTile, ItemRow, Row, Touchable } from '../ui';

/** The request on one card, which opens to all of its facts. */
export function RequestDisclosure({ request }: { request: NearbyRequest }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Card>
          <Row>
            <Column grow>
              <ItemRow
                leading={<IllustrationTile name={`space_${request.space_type}`} size={48} />}
                title={joinParts([
                  t(`common.space.${request.space_type}`),
                  localizeText(request.district.short_name),
                ])}
                description={joinParts([
                  t('pro.request.distance', { km: request.distance_km }),
                  formatFirstPreferredDate(request.preferred_dates),
                ])}
              />
            </Column>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </Row>
        </Card>
      </Touchable>
      {isExpanded && <RequestFacts request={request} />}
    </>
  );
}
