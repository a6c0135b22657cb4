import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { AppError } from '@/domain/AppError';
import { findMentionIds } from '@/domain/chat/mentions';
import { listScopeMembers } from '@/domain/records/scopeMembers';
import type { MessageDraft } from '@/services/chat/ChatSession';
import { chatDraftPreference } from '@/store/preferences/appPreferences';
import type { Member } from '@/types/directory';
import { MAX_MENTION_COUNT, MAX_MESSAGE_LENGTH } from '@/types/message';
import { useDirectory } from '../directory/useDirectory';
import { useMediaLibrary, useStoragePathBuilder } from '../media/useMediaLibrary';
import { usePickChatImage } from '../media/usePickChatImage';
import { useOpenSite } from '../site/useOpenSite';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { usePreference } from '../usePreference';
import { useChatSession } from './useChatSession';

interface MessageDraftState {
  text: string;
  setText: (text: string) => void;
  jpeg: Uint8Array | undefined;
  imagePicker: AsyncAction<[]>;
  removeImage: () => void;
  /** The other members who can read the site. */
  mentionableMembers: Member[];
  canSend: boolean;
  submission: AsyncAction<[]>;
}

/** The message that the member is writing to the open site. Its text survives a restart. */
export function useMessageDraft(): MessageDraftState {
  const chat = useChatSession();
  const directory = useDirectory();
  const { site, siteScope } = useOpenSite();
  const [text, setText] = usePreference(chatDraftPreference, `${directory.roles.id}/${site.id}`);
  const mentionableMembers = useMemo(
    () => listScopeMembers(directory, siteScope, 'viewer').filter(({ id }) => id !== directory.roles.id),
    [directory, siteScope],
  );
  const library = useMediaLibrary();
  const buildPath = useStoragePathBuilder();
  const pickImage = usePickChatImage();
  const [jpeg, setJpeg] = useState<Uint8Array>();
  const imagePicker = useAsyncAction(async () => setJpeg((await pickImage())?.bytes ?? jpeg));
  const removeImage = (): void => setJpeg(undefined);
  const body = text.trim();

  function queueMessage(draft: MessageDraft): Promise<void> {
    if (!jpeg) return chat.queueMessage(draft);
    const path = buildPath({ scope: siteScope, kind: 'messages', recordId: draft.id, fileName: 'image.jpg' });
    return library.saveWithFiles([{ path, bytes: jpeg }], 'image.jpg', () =>
      chat.queueMessage({ ...draft, attachment_path: path }),
    );
  }

  const submission = useAsyncAction(async () => {
    if (body.length > MAX_MESSAGE_LENGTH) throw new AppError('chat:tooLong', { limit: MAX_MESSAGE_LENGTH });
    const mention_ids = findMentionIds(body, mentionableMembers);
    if (mention_ids.length > MAX_MENTION_COUNT)
      throw new AppError('chat:tooManyMentions', { limit: MAX_MENTION_COUNT });
    await queueMessage({ id: createUuid(), site_id: site.id, body, mention_ids });
    setText('');
    removeImage();
  });
  const canSend = body !== '' || jpeg !== undefined;
  return { text, setText, jpeg, imagePicker, removeImage, mentionableMembers, canSend, submission };
}
