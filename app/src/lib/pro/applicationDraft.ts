import {
  categorySchema,
  getServiceAreaCenter,
  LICENSE_TYPES,
  parseMediaKey,
  proApplicationSchema,
  type ProCredentials,
  type ProProfile,
  type ServiceArea,
  type ServiceAreaInput,
} from '@bulbit/domain';
import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';

import { addressAnswerSchema } from '../location/addressAnswer';

export const APPLICATION_QUESTIONS = [
  'legalName',
  'licenseType',
  'licenseNumber',
  'business',
  'licensePhoto',
  'idPhoto',
  'area',
  'categories',
  'introduction',
] as const;
export type ApplicationQuestion = (typeof APPLICATION_QUESTIONS)[number];

export const APPLICATION_STEPS = [...APPLICATION_QUESTIONS, 'review'] as const;
export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

const DEFAULT_RADIUS_KM = 10;

const areaAnswerSchema = z.object({
  centre: addressAnswerSchema.nullable(),
  radiusKm: z.int(),
});
export type AreaAnswer = z.output<typeof areaAnswerSchema>;

export const applicationDraftSchema = z.object({
  step: z.enum(APPLICATION_STEPS).catch('legalName'),
  /** True once the review was shown. A changed answer then leads straight back to it. */
  hasReachedReview: z.boolean(),
  legalName: z.string(),
  licenseType: z.enum(LICENSE_TYPES).nullable(),
  licenseNumber: z.string(),
  businessName: z.string(),
  registrationNumber: z.string(),
  /** Ids in the upload queue, or the keys of the stored photos. */
  licensePhotoIds: z.array(z.string()),
  idPhotoIds: z.array(z.string()),
  area: areaAnswerSchema,
  categories: z.array(categorySchema),
  introduction: z.string(),
});
export type ApplicationDraft = z.output<typeof applicationDraftSchema>;

/** Everything that is stored about a professional who has applied. */
export interface ProRecord {
  profile: ProProfile;
  credentials: ProCredentials;
  area: ServiceArea;
}

function createAreaAnswer(area: ServiceArea): AreaAnswer {
  const address = {
    ...getServiceAreaCenter(area),
    district: area.district,
    street: '',
    unit: '',
    is_approximate: true,
  };
  return { centre: { kind: 'resolved', address }, radiusKm: area.radius_km };
}

/** Returns null until the centre is resolved. */
export function buildAreaInput({ centre, radiusKm }: AreaAnswer): ServiceAreaInput | null {
  if (centre?.kind !== 'resolved') return null;
  const { lat, lng, district } = centre.address;
  return { lat, lng, district, radius_km: radiusKm };
}

/** A first application starts at the first question, and a later one at the review of the stored answers. */
export function createApplicationDraft(displayName: string, record: ProRecord | null): ApplicationDraft {
  return {
    step: record ? 'review' : 'legalName',
    hasReachedReview: record !== null,
    legalName: record?.credentials.legal_name ?? displayName,
    licenseType: record?.profile.license_type ?? null,
    licenseNumber: record?.credentials.license_no ?? '',
    businessName: record?.profile.business_name ?? '',
    registrationNumber: record?.profile.registration_no ?? '',
    licensePhotoIds: compact([record?.credentials.license_doc_key]),
    idPhotoIds: compact([record?.credentials.id_doc_key]),
    area: record ? createAreaAnswer(record.area) : { centre: null, radiusKm: DEFAULT_RADIUS_KM },
    categories: record?.profile.categories ?? [],
    introduction: record?.profile.introduction ?? '',
  };
}

/** A decision deletes the stored ID photo, which a draft from before the decision can still name. */
export function removeDeletedIdPhoto(draft: ApplicationDraft, record: ProRecord | null): ApplicationDraft {
  const idPhotoIds = draft.idPhotoIds.filter(
    (id) => !parseMediaKey(id) || id === record?.credentials.id_doc_key,
  );
  return { ...draft, idPhotoIds };
}

type ApplicationField = keyof typeof proApplicationSchema.shape;

export function isApplicationFieldValid(field: ApplicationField, value: unknown): boolean {
  return proApplicationSchema.shape[field].safeParse(value).success;
}

export function listUnansweredQuestions(draft: ApplicationDraft): ApplicationQuestion[] {
  const isAnswered: Record<ApplicationQuestion, boolean> = {
    legalName: isApplicationFieldValid('legal_name', draft.legalName),
    licenseType: draft.licenseType !== null,
    licenseNumber: isApplicationFieldValid('license_no', draft.licenseNumber),
    business:
      isApplicationFieldValid('business_name', draft.businessName) &&
      isApplicationFieldValid('registration_no', draft.registrationNumber),
    licensePhoto: draft.licensePhotoIds.length > 0,
    idPhoto: draft.idPhotoIds.length > 0,
    area: isApplicationFieldValid('area', buildAreaInput(draft.area)),
    categories: isApplicationFieldValid('categories', draft.categories),
    introduction: isApplicationFieldValid('introduction', draft.introduction),
  };
  return APPLICATION_QUESTIONS.filter((question) => !isAnswered[question]);
}
