import type { chat as japanese } from '../ja/chat';

export const chat: typeof japanese = {
  title: 'Chat',
  message: 'Message',
  placeholder: 'Message (@ to mention)',
  send: 'Send',
  image: 'Attached image',
  attachImage: 'Attach an image',
  removeImage: 'Remove the image',
  openImage: 'Open the attached image',
  unsent: 'Not sent yet',
  loadEarlier: 'Show earlier messages',
  unread: '{{total}} unread',
  unreadWithMentions: '{{total}} unread, {{mentions}} for you',
  offline: 'You are offline. Messages are sent and received once you reconnect.',
  readOnly: 'Viewers cannot send messages.',
  empty: {
    title: 'No messages yet',
    message: 'Every member of this site can read this channel. Type @ to mention someone.',
    offline: 'No messages are saved on this device',
  },
  errors: {
    refused: 'You are not allowed to post in this site',
    tooLong: 'Use at most {{limit}} characters in a message',
    tooManyMentions: 'Mention at most {{limit}} members in a message',
  },
};
