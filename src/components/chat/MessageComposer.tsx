import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { listMentionCompletions } from '@/domain/chat/mentions';
import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import { spacing, textVariants } from '@/theme/metrics';
import { createStylesHook, usePalette } from '@/theme/usePalette';
import { Column, ErrorBanner, IconButton, ListRow, Row } from '../ui';
import { InputFrame, useInputStyles } from '../ui/Field';
import { AttachmentPreview } from './AttachmentPreview';
import { CHAT_COLUMN_STYLE } from './chatLayout';

const MAX_VISIBLE_LINE_COUNT = 5;

/** Enter alone confirms a kana-kanji conversion or starts a line, so sending needs Ctrl or Cmd too. */
function isSendShortcut({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, ctrlKey, metaKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && Boolean(ctrlKey || metaKey) && !isComposing;
}

/** Only a browser reports `isComposing`, and only there can the key's own effect be prevented. */
function isCompletionKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return (key === 'Enter' || key === 'Tab') && isComposing === false;
}

/** The text changes only when the user types or picks a suggestion, which leaves an IME composition intact. */
export function MessageComposer(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const { text, setText, jpeg, imagePicker, removeImage, mentionableMembers, canSend, submission } =
    useMessageDraft();
  const inputRef = useRef<TextInput>(null);
  // Counted from the end, so that it stays valid during an IME composition, which sends no selection event.
  const [cursorOffset, setCursorOffset] = useState(0);
  const cursorIndex = Math.max(0, text.length - cursorOffset);
  const completions = listMentionCompletions(text, cursorIndex, mentionableMembers);

  function completeMention(completedText: string): void {
    setText(completedText);
    inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (isSendShortcut(event)) {
      if (canSend) submission.run();
    } else if (completions.length === 1 && isCompletionKey(event)) {
      event.preventDefault();
      completeMention(completions[0].text);
    }
  }

  return (
    <View style={styles.bar}>
      <Column gap="sm" style={styles.column}>
        <ErrorBanner error={submission.error ?? imagePicker.error} />
        {jpeg && <AttachmentPreview jpeg={jpeg} onRemove={removeImage} />}
        {completions.length > 0 && (
          <ScrollView
            testID="mention-suggestions"
            keyboardShouldPersistTaps="always"
            style={styles.suggestions}
          >
            {completions.map(({ member, text: completedText }) => (
              <ListRow
                key={member.id}
                icon="alternate-email"
                title={member.display_name}
                indicator={null}
                onPress={() => completeMention(completedText)}
              />
            ))}
          </ScrollView>
        )}
        <Row gap="xs">
          <IconButton
            icon="add-photo-alternate"
            label={t('attachImage')}
            isDisabled={imagePicker.isBusy}
            onPress={imagePicker.run}
          />
          <InputFrame style={styles.frame}>
            <TextInput
              ref={inputRef}
              aria-label={t('message')}
              placeholder={t('placeholder')}
              placeholderTextColor={palette.mutedText}
              multiline
              value={text}
              onChangeText={setText}
              onSelectionChange={({ nativeEvent }) =>
                setCursorOffset(Math.max(0, text.length - nativeEvent.selection.end))
              }
              onKeyPress={handleKeyPress}
              style={[inputStyles.input, styles.input]}
            />
          </InputFrame>
          <IconButton
            icon="send"
            label={t('send')}
            isActive
            isDisabled={!canSend || submission.isBusy}
            onPress={submission.run}
          />
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  column: { ...CHAT_COLUMN_STYLE, padding: spacing.sm },
  suggestions: { maxHeight: 160, paddingHorizontal: spacing.sm },
  frame: { flex: 1 },
  input: {
    maxHeight: MAX_VISIBLE_LINE_COUNT * textVariants.body.lineHeight + 2 * spacing.md,
    paddingVertical: spacing.md,
    // A textarea grows with its content only with this property; a native input does by default.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
