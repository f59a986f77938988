import { useState } from 'react';
import { useAction } from '../../components/feedback';
import { usePlatform } from '../../platform/adapters';
import { yieldToEventLoop } from '../../spreadsheets/chunks';
import type { ImportKind } from '../../spreadsheets/import/headers';
import { formatImportFileError, ImportFileError } from '../../spreadsheets/import/importFileError';
import { loadExistencePredicate } from '../../spreadsheets/import/importRecord';
import { chooseTable, detectMapping, type Mapping } from '../../spreadsheets/import/mapping';
import { planImport, type ImportPlan } from '../../spreadsheets/import/planImport';
import { readTables } from '../../spreadsheets/import/readTables';
import type { Table } from '../../spreadsheets/import/table';
import { useServices } from '../../store/hooks';
import { requireWorkspace } from '../../store/services';
import { useShop } from '../../store/shopContext';

/** A picked file, and the user's choices about how to read it. */
export interface ImportSource {
  fileName: string;
  tables: Table[];
  mapping: Mapping;
  pricesIncludeVat: boolean;
}

export interface ImportPreview {
  source: ImportSource;
  plan: ImportPlan;
}

interface ImportPreviewState {
  /** Null until a readable file is picked. */
  preview: ImportPreview | null;
  /** Why the last picked file cannot be imported. */
  fileError: string | null;
  isReading: boolean;
  pickFile: () => void;
  /** Checks the rows again under changed choices. */
  changeSource: (source: ImportSource) => void;
}

export function useImportPreview(kind: ImportKind): ImportPreviewState {
  const services = useServices();
  const { files } = usePlatform();
  const { pricesIncludeVat } = useShop().business;
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);

  async function pickSource(): Promise<ImportSource | null> {
    const file = await files.pickFile();
    if (!file) return null;
    const tables = await readTables(file);
    await yieldToEventLoop();
    const mapping = detectMapping(kind, chooseTable(kind, tables));
    return { fileName: file.name, tables, mapping, pricesIncludeVat };
  }

  const [loadPreview, isReading] = useAction(
    async (getSource: () => Promise<ImportSource | null>) => {
      try {
        const source = await getSource();
        if (!source) return;
        const { database } = requireWorkspace(services);
        const isExisting = await database.read((executor) =>
          loadExistencePredicate(executor, source.mapping.kind),
        );
        const plan = await planImport(source.mapping, {
          isExisting,
          pricesIncludeVat: source.pricesIncludeVat,
        });
        setPreview({ source, plan });
      } catch (error) {
        if (!(error instanceof ImportFileError)) throw error;
        setPreview(null);
        setFileError(formatImportFileError(error));
      }
    },
  );

  return {
    preview,
    fileError,
    isReading,
    pickFile: () => loadPreview(pickSource),
    changeSource: (source) => loadPreview(async () => source),
  };
}
