import { type TextFile } from '@/services/files';

export async function downloadInBrowser({ name, type, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
