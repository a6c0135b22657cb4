import type { Ref } from 'react';

export interface EmbeddedPageHandle<Command> {
  /** A command sent before the page's first message is lost, so a page announces when it is ready. */
  postMessage(command: Command): void;
}

/** Commands and events cross the boundary as JSON. */
export interface EmbeddedPageProps<Command, PageEvent> {
  /** `PAGE_HTML` of a page in src/webview. */
  html: string;
  /** The accessible name. */
  title: string;
  onMessage: (event: PageEvent) => void;
  ref: Ref<EmbeddedPageHandle<Command>>;
  /** Lets the user scroll and zoom the page on a phone. A frame in a browser always scrolls. */
  isDocument?: boolean;
  testID?: string;
}
