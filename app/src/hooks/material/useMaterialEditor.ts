import {
  materialFieldsSchema,
  materialPriceSchema,
  materialStockSchema,
  parseKrwAmount,
  saveMaterialContract,
  type Material,
} from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatNumber } from '../../lib/format';
import { parseCount } from '../../lib/material/parseCount';
import { showToast } from '../../lib/toast';
import { useCallable } from '../core/useCallable';
import { usePhotoUploads, type PhotoUploads } from '../media/usePhotoUploads';

const formSchema = materialFieldsSchema.omit({ image_key: true }).extend({
  price_krw: z.string().transform(parseKrwAmount).pipe(materialPriceSchema),
  initial_stock: z.string().transform(parseCount).pipe(materialStockSchema),
  photoIds: z.array(z.string()).length(1),
});

type MaterialFormValues = z.input<typeof formSchema>;
export type MaterialFormControl = Control<MaterialFormValues, unknown, z.output<typeof formSchema>>;

function getDefaultValues(material: Material | null): MaterialFormValues {
  const emptyText = { ko: '', en: '' };
  return {
    name: material?.name ?? emptyText,
    spec: material?.spec ?? emptyText,
    hint: material?.hint ?? emptyText,
    category: material?.category ?? 'lighting',
    active: material?.active ?? true,
    price_krw: material ? formatNumber(material.price_krw) : '',
    initial_stock: material ? '0' : '',
    photoIds: material ? [material.image_key] : [],
  };
}

interface MaterialEditor {
  control: MaterialFormControl;
  uploads: PhotoUploads;
  isDirty: boolean;
  hasErrors: boolean;
  isSaving: boolean;
  isSaved: boolean;
  save: () => void;
}

/** Edits `material`, or creates one when it is null. */
export function useMaterialEditor(material: Material | null): MaterialEditor {
  const { t } = useTranslation();
  const [id] = useState(() => material?.id ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getDefaultValues(material),
  });
  const uploads = usePhotoUploads(useWatch({ control, name: 'photoIds' }));

  const saveMaterial = useCallable(saveMaterialContract, {
    onSuccess() {
      showToast({ kind: 'success', text: t('material.editor.saved') });
      setIsSaved(true);
      uploads.release();
    },
  });
  const save = handleSubmit(({ photoIds, ...fields }) => {
    const imageKey = uploads.keys?.[0];
    if (imageKey) saveMaterial.run({ ...fields, id, image_key: imageKey });
  });

  return {
    control,
    uploads,
    isDirty: formState.isDirty,
    hasErrors: Object.keys(formState.errors).length > 0,
    isSaving: saveMaterial.isPending,
    isSaved,
    save: () => void save(),
  };
}
