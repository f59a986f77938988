import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { FileStep } from './components/FileStep';
import { PreviewStep } from './components/PreviewStep';
import { RunStep } from './components/RunStep';
import { useImportPreview } from './useImportPreview';
import { useImportRun } from './useImportRun';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const [kind, setKind] = useState(route.params?.kind ?? 'customers');
  const { preview, fileError, isReading, pickFile, changeSource } = useImportPreview(kind);
  const run = useImportRun();

  function renderStep(): ReactNode {
    if (!preview) {
      return (
        <FileStep
          kind={kind}
          fileError={fileError}
          isReading={isReading}
          onChangeKind={setKind}
          onPickFile={pickFile}
        />
      );
    }
    if (run.status !== 'idle') return <RunStep preview={preview} run={run} />;
    return (
      <PreviewStep
        preview={preview}
        isReading={isReading}
        onPickFile={pickFile}
        onChangeSource={changeSource}
        onImport={() => run.startImport(preview.plan.records)}
      />
    );
  }

  return (
    <Screen title={t('spreadsheets.import.title')} subtitle={preview?.source.fileName}>
      {renderStep()}
    </Screen>
  );
}
