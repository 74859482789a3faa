import { paths, type Material } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialFields } from '../../components/material/MaterialFields';
import { StockCard } from '../../components/material/StockCard';
import { Button, DiscardSheet, Footer, Header, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useDiscardPrompt } from '../../hooks/core/useDiscardPrompt';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useMaterialEditor } from '../../hooks/material/useMaterialEditor';

function MaterialEditor({ material }: { material: Material | null }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, uploads, isDirty, hasErrors, isSaving, isSaved, save } = useMaterialEditor(material);
  const discardPrompt = useDiscardPrompt(isDirty, isSaved);

  function getHint(): string | null {
    if (!isOnline) return t('common.offline.action');
    if (uploads.hasFailed) return t('material.editor.pictureFailed');
    if (!uploads.keys && !isSaved) return t('material.editor.pictureUploading');
    return hasErrors ? t('material.editor.invalid') : null;
  }

  return (
    <Screen
      header={<Header title={material ? t('material.editor.title') : t('material.catalog.create')} />}
      footer={
        <Footer hint={getHint()}>
          <Button
            label={t('common.save')}
            endIcon="check"
            isDisabled={!isOnline || !uploads.keys}
            isLoading={isSaving}
            onPress={save}
          />
        </Footer>
      }
    >
      {material && <StockCard material={material} />}
      <MaterialFields control={control} isNew={!material} />
      {discardPrompt && (
        <DiscardSheet
          onConfirm={() => {
            uploads.release();
            discardPrompt.confirm();
          }}
          onClose={discardPrompt.cancel}
        />
      )}
    </Screen>
  );
}

export function MaterialEditorScreen({ route }: ScreenProps<'MaterialEditor'>): ReactElement {
  const { t } = useTranslation();
  const materialId = route.params?.materialId;
  const resource = useLiveDocument(materialId ? paths.material(materialId) : null);
  const material = getData(resource) ?? null;
  if (material || !materialId) return <MaterialEditor material={material} />;
  return (
    <Screen header={<Header title={t('material.editor.title')} />}>
      <ResourceView resource={resource} />
    </Screen>
  );
}
