import { useCallback, useMemo, useState } from 'react';
import { AppError } from '@/domain/AppError';
import type { Diagnostic, Drawing } from '@/domain/cad/drawing';
import { formatFrameLabel } from '@/domain/cad/frameLabel';
import { EXPORT_FORMATS, type ExportedFile, writeExportFile } from '@/domain/exchange/exportFile';
import { runTask, type TaskOptions } from '@/domain/task';
import { sanitizeFileName } from '@/services/files/FileService';
import {
  exportPreference,
  type ExportSettings,
  getExportSettings,
  updateExportChoices,
} from '@/store/exchange/exportPreference';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useOpenSite } from '../site/useOpenSite';
import { type CancellableAction, useCancellableAction } from '../useCancellableAction';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';
import { useTaskValue } from '../useTaskValue';
import type { ExportScope, ExportSelection } from './useExportContent';

export interface ExportFile {
  /** `unit` is one that `format` allows. */
  settings: ExportSettings;
  updateSettings: (patch: Partial<ExportSettings>) => void;
  fileName: string;
  isLocalFrame: boolean;
  /** Undefined until the file of the current records and choices is written. */
  output: ExportedFile | undefined;
  /** What the format cannot carry. While the file is written again in the same format, those of the previous one. */
  losses: Diagnostic[] | undefined;
  writingError: unknown;
  /** Its `progress` and `cancel` also cover the writing that starts without a press. */
  sharing: CancellableAction<[]>;
}

/** File systems allow 255 bytes, and a Japanese character takes three. */
const MAX_TITLE_LENGTH = 70;

const createNoTask = (): undefined => undefined;

/** Writes the file as soon as the content or a setting changes, so that its losses show before it is shared. */
export function useExportFile(
  { content, createContentTask }: ExportSelection,
  scope: ExportScope,
): ExportFile {
  const { files } = useServices();
  const { site, section } = useOpenSite();
  const isLocalFrame = useCoordinateSettings().settings.frame === 'local';
  const [preferred, setPreferred] = usePreference(exportPreference);
  const { format, unit } = getExportSettings(preferred);
  const { extension, mimeType } = EXPORT_FORMATS[format];
  const zone = site.plane_zone;
  const title = scope === 'site' ? site.name : `${site.name} ${section.name}`;
  const frameSuffix = isLocalFrame ? ` ${formatFrameLabel({ isLocalFrame })}` : '';
  const fileName = sanitizeFileName([...title].slice(0, MAX_TITLE_LENGTH).join('') + frameSuffix + extension);

  const writeFile = useCallback(
    (drawing: Drawing) =>
      writeExportFile(drawing, format, { title, zone, isLocalFrame, unit, createdAt: new Date() }),
    [format, title, zone, isLocalFrame, unit],
  );
  const inputs = useMemo(() => ({ createContentTask, writeFile }), [createContentTask, writeFile]);
  // Cancel, or a press before the file is ready, stops the automatic writing until `inputs` change.
  const [suspension, setSuspension] = useState<{ inputs: object; output?: ExportedFile }>();
  const isSuspended = suspension?.inputs === inputs;
  const drawing = content.value?.bounds && content.value.drawing;
  const createWritingTask = useCallback(() => drawing && writeFile(drawing), [drawing, writeFile]);
  const writing = useTaskValue(isSuspended ? createNoTask : createWritingTask);
  const output = isSuspended ? suspension.output : writing.value;

  // A synced change restarts the automatic writing, so a press never waits for it: it writes its own snapshot.
  async function writeSnapshot(options: TaskOptions): Promise<ExportedFile> {
    setSuspension({ inputs });
    const snapshot = content.value ?? (await runTask(await createContentTask(), options));
    if (!snapshot.bounds) throw new AppError('cad:noLayers');
    const file = await runTask(writeFile(snapshot.drawing), options);
    setSuspension({ inputs, output: file });
    return file;
  }
  const sharing = useCancellableAction(async (options) => {
    const { bytes } = output ?? (await writeSnapshot(options));
    await files.shareFile({ name: fileName, mimeType, content: bytes });
  });

  function cancelWriting(): void {
    sharing.cancel();
    setSuspension({ inputs, output });
  }

  const latestOutput = output ?? writing.latestValue;
  return {
    settings: { format, unit },
    updateSettings: (patch) => setPreferred(updateExportChoices(preferred, patch)),
    fileName,
    isLocalFrame,
    output,
    losses:
      latestOutput?.format === format && (output || !isSuspended) ? latestOutput.diagnostics : undefined,
    writingError: writing.error,
    sharing: {
      ...sharing,
      progress: sharing.isBusy || isSuspended ? sharing.progress : (content.progress ?? writing.progress),
      cancel: cancelWriting,
    },
  };
}
