import { useCallback, useEffect, useRef } from 'react';
import type { Drawing } from '@/domain/cad/drawing';
import { formatFrameLabel } from '@/domain/cad/frameLabel';
import { EXPORT_FORMATS, type ExportedFile, writeExportFile } from '@/domain/exchange/exportFile';
import { sanitizeFileName } from '@/services/files/FileService';
import { exportPreference, type ExportSettings } from '@/store/exchange/exportPreference';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useOpenSite } from '../site/useOpenSite';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';
import { type TaskValue, useTaskValue } from '../useTaskValue';
import type { ExportScope } from './useExportContent';

export interface ExportFile {
  /** `unit` is one that `format` allows. */
  settings: ExportSettings;
  updateSettings: (patch: Partial<ExportSettings>) => void;
  fileName: string;
  isLocalFrame: boolean;
  writing: TaskValue<ExportedFile>;
  sharing: AsyncAction<[]>;
}

/** File systems allow 255 bytes, and a Japanese character takes three. */
const MAX_TITLE_LENGTH = 70;

/** Writes the file as soon as `drawing` or a setting changes, so that its losses show before it is shared. */
export function useExportFile(drawing: Drawing | undefined, scope: ExportScope): ExportFile {
  const { files } = useServices();
  const { site, section } = useOpenSite();
  const isLocalFrame = useCoordinateSettings().settings.frame === 'local';
  const [preferred, setPreferred] = usePreference(exportPreference);
  const { format } = preferred;
  const { extension, mimeType, units } = EXPORT_FORMATS[format];
  const unit = units.length > 1 ? preferred.unit : units[0];
  const zone = site.plane_zone;
  const title = scope === 'site' ? site.name : `${site.name} ${section.name}`;
  const frameSuffix = isLocalFrame ? ` ${formatFrameLabel({ isLocalFrame })}` : '';
  const fileName = sanitizeFileName([...title].slice(0, MAX_TITLE_LENGTH).join('') + frameSuffix + extension);

  const writing = useTaskValue(
    useCallback(() => {
      if (!drawing?.entities.length) return undefined;
      return writeExportFile(drawing, format, { title, zone, isLocalFrame, unit, createdAt: new Date() });
    }, [drawing, format, title, zone, isLocalFrame, unit]),
  );
  // Any synced change starts the writing again, so a press in the meantime waits for the new file.
  const isShareDeferredRef = useRef(false);
  const sharing = useAsyncAction(() => {
    isShareDeferredRef.current = !writing.value;
    return writing.value && files.shareFile({ name: fileName, mimeType, content: writing.value.bytes });
  });
  useEffect(() => {
    if (isShareDeferredRef.current && writing.value) void sharing.run();
  });
  return {
    settings: { format, unit },
    updateSettings: (patch) => setPreferred({ ...preferred, ...patch }),
    fileName,
    isLocalFrame,
    writing,
    sharing,
  };
}
