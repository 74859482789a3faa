import { paths } from '@bulbit/domain';

import type { ProRecord } from '../../lib/pro/applicationDraft';
import { combineResources, type Resource } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';

/** The live profile, credentials and service area. The data is null for a professional who has not applied. */
export function useProRecord(proId: string): Resource<ProRecord | null> {
  const resource = combineResources({
    profile: useLiveDocument(paths.pro(proId)),
    credentials: useLiveDocument(paths.proCredentials(proId)),
    area: useLiveDocument(paths.serviceArea(proId)),
  });
  if (resource.status !== 'ready') return resource;
  const { profile, credentials, area } = resource.data;
  return { status: 'ready', data: profile && credentials && area && { profile, credentials, area } };
}
