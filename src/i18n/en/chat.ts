import type { chat as japanese } from '../ja/chat';

export const chat: typeof japanese = {};
