import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { AppError } from '@/domain/AppError';
import { findMentionIds } from '@/domain/chat/mentions';
import { listScopeMembers } from '@/domain/records/scopeMembers';
import type { Preference } from '@/store/preferences/preferences';
import type { Member } from '@/types/directory';
import { MAX_MENTION_COUNT, MAX_MESSAGE_LENGTH } from '@/types/message';
import { useDirectory } from '../directory/useDirectory';
import { useOpenSite } from '../site/useOpenSite';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { usePreference } from '../usePreference';
import { useChatSession } from './useChatSession';

const draftPreference: Preference<string> = { key: 'chat-draft', schema: z.string(), defaultValue: '' };

interface MessageDraftState {
  text: string;
  setText: (text: string) => void;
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
  const [text, setText] = usePreference(draftPreference, `${directory.roles.id}/${site.id}`);
  const mentionableMembers = useMemo(
    () => listScopeMembers(directory, siteScope, 'viewer').filter(({ id }) => id !== directory.roles.id),
    [directory, siteScope],
  );
  const body = text.trim();

  const submission = useAsyncAction(async () => {
    if (body.length > MAX_MESSAGE_LENGTH) throw new AppError('chat:tooLong', { limit: MAX_MESSAGE_LENGTH });
    const mention_ids = findMentionIds(body, mentionableMembers);
    if (mention_ids.length > MAX_MENTION_COUNT)
      throw new AppError('chat:tooManyMentions', { limit: MAX_MENTION_COUNT });
    await chat.queueMessage({ id: createUuid(), site_id: site.id, body, mention_ids });
    setText('');
  });
  return { text, setText, mentionableMembers, canSend: body !== '', submission };
}
