import { AppError } from '@/domain/AppError';

/** Takes the `import()` of a page. On the web that is a bundle of its own, which needs a connection the first time. */
export async function loadPageHtml(pageModule: Promise<{ PAGE_HTML: string }>): Promise<string> {
  try {
    return (await pageModule).PAGE_HTML;
  } catch (cause) {
    throw new AppError('common:offline', {}, { cause });
  }
}
