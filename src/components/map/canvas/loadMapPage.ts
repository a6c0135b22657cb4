import { loadBundle } from '@/services/loadBundle';

export async function loadMapPage(): Promise<string> {
  return (await loadBundle(import('@/webview/map/page.generated'))).PAGE_HTML;
}
