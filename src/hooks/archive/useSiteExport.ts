import { useState } from 'react';
import { AppError } from '@/domain/AppError';
import {
  buildDrawingEntry,
  buildJsonEntry,
  listMediaPaths,
  listRecordEntries,
  type SiteContent,
} from '@/domain/archive/siteArchive';
import { listSiteScopes } from '@/domain/records/scopes';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { streamZip, type ZipEntry } from '@/domain/zip/streamZip';
import { useChatSession } from '../chat/useChatSession';
import { useDirectory } from '../directory/useDirectory';
import { useDrawingLoader, useStoredDrawings } from '../exchange/useStoredDrawings';
import { useMediaLibrary } from '../media/useMediaLibrary';
import { useRecordsGetter } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useMemberSession } from '../sync/useMemberSession';
import { type CancellableAction, useCancellableAction } from '../useCancellableAction';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

interface SiteExport extends CancellableAction<[includesMedia: boolean]> {
  /** False while the device may lack records, when an archive could be incomplete. */
  isAvailable: boolean;
  /** Of the finished export: the files that another device has yet to upload. */
  missingFileCount: number | undefined;
}

function useSiteContentReader(): () => Promise<SiteContent> {
  const { site, sections } = useOpenSite();
  const { members, roles } = useDirectory();
  const getRecords = useRecordsGetter();
  const chat = useChatSession();
  return async () => ({
    site,
    sections,
    members,
    messages: await chat.fetchAllMessages(site.id),
    listRecords: (table) => listSiteScopes(roles, site.id).flatMap((scope) => getRecords(table, scope)),
  });
}

/** Writes the open site to one ZIP file. */
export function useSiteExport(): SiteExport {
  const { files } = useServices();
  const { connection, staleScopes } = useMemberSession();
  const readSiteContent = useSiteContentReader();
  const drawings = useStoredDrawings();
  const loadDrawing = useDrawingLoader();
  const library = useMediaLibrary();
  const isOnline = useObservable(connection) === 'online';
  const isCurrent = useObservable(staleScopes).length === 0;
  const [missingFileCount, setMissingFileCount] = useState<number>();

  const action = useCancellableAction(async ({ signal, onProgress }: TaskOptions, includesMedia: boolean) => {
    setMissingFileCount(undefined);
    const content = await readSiteContent();
    const paths = includesMedia ? listMediaPaths(content) : [];
    const missingPaths: string[] = [];

    async function* readEntries(): AsyncGenerator<ZipEntry> {
      yield* listRecordEntries(content);
      for (const stored of drawings) yield buildDrawingEntry(stored.id, await loadDrawing(stored));
      for (const [index, path] of paths.entries()) {
        if (signal?.aborted) break;
        onProgress?.(index / paths.length);
        try {
          yield {
            name: `files/${path}`,
            bytes: await library.readBytes(path, { signal, shouldCache: false }),
          };
        } catch (error) {
          if (!(error instanceof AppError && error.code === 'media:notUploaded')) throw error;
          missingPaths.push(path);
        }
      }
      if (signal?.aborted) throw new TaskCancelledError();
      if (missingPaths.length > 0) yield buildJsonEntry('missing_files.json', missingPaths);
    }

    await files.shareFile({
      name: `${content.site.name}.zip`,
      mimeType: 'application/zip',
      content: streamZip(readEntries()),
    });
    setMissingFileCount(missingPaths.length);
  });
  return { ...action, isAvailable: isOnline && isCurrent, missingFileCount };
}
