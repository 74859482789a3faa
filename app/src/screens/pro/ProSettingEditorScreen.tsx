import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicationAnswer } from '../../components/pro/ApplicationAnswer';
import { OwnRecordView } from '../../components/pro/OwnRecordView';
import { Button, DiscardSheet, Footer, FormSkeleton, Header, Question, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import type { ProSettingName } from '../../constants/routes/pro';
import { getData } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import { useProRecord } from '../../hooks/pro/useProRecord';
import { useSettingEditor } from '../../hooks/pro/useSettingEditor';
import type { ProRecord } from '../../lib/pro/applicationDraft';

function SettingForm({ record, setting }: { record: ProRecord; setting: ProSettingName }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useSettingEditor(record, setting);
  const offlineHint = isOnline ? null : t('common.offline.action');
  const hint = editor.isValid ? offlineHint : t(`pro.question.${setting}.missing`);
  return (
    <Screen
      header={<Header title={t(`pro.field.${setting}`)} />}
      footer={
        <Footer hint={hint}>
          <Button
            label={t('common.save')}
            endIcon="check"
            isDisabled={hint !== null}
            isLoading={editor.isSaving}
            onPress={editor.save}
          />
        </Footer>
      }
    >
      <Question
        title={t(`pro.question.${setting}.title`)}
        description={t(`pro.question.${setting}.description`)}
      >
        <ApplicationAnswer question={setting} draft={editor.draft} onChange={editor.updateDraft} />
      </Question>
      {editor.discard && <DiscardSheet onConfirm={editor.discard.confirm} onClose={editor.discard.cancel} />}
    </Screen>
  );
}

export function ProSettingEditorScreen({ route }: ScreenProps<'ProSettingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { setting } = route.params;
  const resource = useProRecord(useUser().id);
  const record = getData(resource);
  if (record) return <SettingForm record={record} setting={setting} />;
  return (
    <Screen header={<Header title={t(`pro.field.${setting}`)} />}>
      <OwnRecordView resource={resource} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
