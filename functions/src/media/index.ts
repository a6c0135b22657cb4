import { onDocumentDeleted } from 'firebase-functions/firestore';
import type { CallableFunction } from 'firebase-functions/https';
import { z } from 'zod';
import { getSectionPrefix } from '@/domain/media/storagePath';
import { storagePathSchema } from '@/types/primitives';
import { defineCallable, firestore, requireMemberRoles } from '../shared';
import { readSettings } from '../shared/settings';
import { MediaAccess } from './MediaAccess';
import { ObjectStore, objectStoreSettingsSchema } from './ObjectStore';

const MEDIA_SECRETS = ['MEDIA_SECRET_ACCESS_KEY'];
const pathInputSchema = z.object({ path: storagePathSchema });

function openObjectStore(): ObjectStore {
  return new ObjectStore(readSettings(objectStoreSettingsSchema));
}

async function hasDocument(documentPath: string): Promise<boolean> {
  return (await firestore.doc(documentPath).get()).exists;
}

function defineMediaCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handler: (access: MediaAccess, input: Input) => Promise<Output>,
): CallableFunction<unknown, Promise<Output>> {
  return defineCallable(
    schema,
    async (input, request) =>
      handler(new MediaAccess(await requireMemberRoles(request), openObjectStore(), hasDocument), input),
    { secrets: MEDIA_SECRETS },
  );
}

export const signMediaUpload = defineMediaCallable(
  pathInputSchema.extend({ size_bytes: z.int().positive() }),
  (access, { path, size_bytes }) => access.signUpload(path, size_bytes),
);

export const signMediaDownload = defineMediaCallable(pathInputSchema, (access, { path }) =>
  access.signDownload(path),
);

export const removeMediaFile = defineMediaCallable(pathInputSchema, (access, { path }) =>
  access.removeFile(path),
);

export const purgeSectionMedia = onDocumentDeleted(
  {
    document: 'orgs/{orgId}/sites/{siteId}/sections/{sectionId}',
    secrets: MEDIA_SECRETS,
    retry: true,
    timeoutSeconds: 540,
  },
  ({ params }) =>
    openObjectStore().removePrefix(getSectionPrefix(params.orgId, params.siteId, params.sectionId)),
);
