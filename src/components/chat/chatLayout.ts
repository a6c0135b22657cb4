/** Keeps lines of text short on a wide screen. */
export const CHAT_COLUMN_STYLE = { width: '100%', maxWidth: 860, alignSelf: 'center' } as const;
