import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppError } from '@/domain/AppError';
import type { Diagnostic, Drawing } from '@/domain/cad/drawing';
import { formatFrameLabel } from '@/domain/cad/frameLabel';
import type { ExportContent } from '@/domain/exchange/exportDrawing';
import { EXPORT_FORMATS, type ExportedFile, writeExportFile } from '@/domain/exchange/exportFile';
import type { Task } from '@/domain/task';
import { sanitizeFileName } from '@/services/files/FileService';
import {
  exportPreference,
  type ExportSettings,
  getExportSettings,
  updateExportChoices,
} from '@/store/exchange/exportPreference';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useOpenSite } from '../site/useOpenSite';
import { useAsyncAction } from '../useAsyncAction';
import type { CancellableAction } from '../useCancellableAction';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';
import { type TaskValue, useTaskValue } from '../useTaskValue';
import type { ExportScope, ExportSelection } from './useExportContent';

export interface ExportFile {
  /** `unit` is one that `format` allows. */
  settings: ExportSettings;
  updateSettings: (patch: Partial<ExportSettings>) => void;
  /** Not remembered, since it is a fact about these pipes and would give others a wrong level. */
  hasPipeInverts: boolean;
  setHasPipeInverts: (hasPipeInverts: boolean) => void;
  fileName: string;
  isLocalFrame: boolean;
  content: TaskValue<ExportContent>;
  /** Undefined until the file of the current records and choices is written. */
  output: ExportedFile | undefined;
  /** What the format cannot carry. While the file is written again in the same format, those of the previous one. */
  losses: Diagnostic[] | undefined;
  /** Of building `content` or of writing the file. */
  error: unknown;
  /** Its `progress` and `cancel` also cover the writing that starts without a press. */
  sharing: CancellableAction<[]>;
}

/** The records and choices of one file. */
interface FileRequest extends Pick<ExportSelection, 'createContentTask'> {
  writeFile: (drawing: Drawing) => Task<ExportedFile>;
  shareFile: (bytes: Uint8Array) => Promise<void>;
}

/** File systems allow 255 bytes, and a Japanese character takes three. */
const MAX_TITLE_LENGTH = 70;

/** Writes the file as soon as the content or a setting changes, so that its losses show before it is shared. */
export function useExportFile({ createContentTask }: ExportSelection, scope: ExportScope): ExportFile {
  const { files } = useServices();
  const { site, section } = useOpenSite();
  const isLocalFrame = useCoordinateSettings().settings.frame === 'local';
  const [preferred, setPreferred] = usePreference(exportPreference);
  const { format, unit } = getExportSettings(preferred);
  const [hasPipeInverts, setHasPipeInverts] = useState(false);
  const { extension, mimeType } = EXPORT_FORMATS[format];
  const zone = site.plane_zone;
  const title = scope === 'site' ? site.name : `${site.name} ${section.name}`;
  const frameSuffix = isLocalFrame ? ` ${formatFrameLabel({ isLocalFrame })}` : '';
  const fileName = sanitizeFileName([...title].slice(0, MAX_TITLE_LENGTH).join('') + frameSuffix + extension);

  const request = useMemo<FileRequest>(
    () => ({
      createContentTask,
      writeFile: (drawing) =>
        writeExportFile(drawing, format, {
          title,
          zone,
          isLocalFrame,
          unit,
          hasPipeInverts,
          createdAt: new Date(),
        }),
      shareFile: (content) => files.shareFile({ name: fileName, mimeType, content }),
    }),
    [createContentTask, format, title, zone, isLocalFrame, unit, hasPipeInverts, files, fileName, mimeType],
  );
  // Each synced change replaces `request`, so a press keeps its own in effect until that file is shared.
  const [pressedRequest, setPressedRequest] = useState<FileRequest>();
  const [cancelledRequest, setCancelledRequest] = useState<FileRequest>();
  const activeRequest = pressedRequest ?? request;
  const isCancelled = activeRequest === cancelledRequest;

  const content = useTaskValue(activeRequest.createContentTask);
  const drawing = content.value?.bounds && !isCancelled ? content.value.drawing : undefined;
  const writing = useTaskValue(
    useCallback(() => drawing && activeRequest.writeFile(drawing), [drawing, activeRequest]),
  );
  const error = content.error ?? writing.error;

  const sharing = useAsyncAction(async () => {
    if (!writing.value) throw error ?? new AppError('cad:noLayers');
    await activeRequest.shareFile(writing.value.bytes);
  });
  const shareOutput = useEffectEvent(() => sharing.run().then(() => setPressedRequest(undefined)));
  const isReadyToShare = pressedRequest !== undefined && !content.isLoading && !writing.isLoading;
  useEffect(() => {
    if (isReadyToShare) void shareOutput();
  }, [isReadyToShare]);

  const { latestValue: latestOutput } = writing;
  return {
    settings: { format, unit },
    updateSettings: (patch) => setPreferred(updateExportChoices(preferred, patch)),
    hasPipeInverts,
    setHasPipeInverts,
    fileName,
    isLocalFrame,
    content,
    output: activeRequest === request ? writing.value : undefined,
    losses: latestOutput?.format === format && !isCancelled ? latestOutput.diagnostics : undefined,
    error,
    sharing: {
      isBusy: pressedRequest !== undefined,
      error: sharing.error,
      progress: isCancelled ? undefined : (content.progress ?? writing.progress),
      async run() {
        setCancelledRequest(undefined);
        setPressedRequest(request);
      },
      cancel() {
        setCancelledRequest(request);
        setPressedRequest(undefined);
      },
    },
  };
}
