import type { Files, PickedFile } from '@/platform/types';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');

    function resolveSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { sizeBytes: file.size, readText: (): Promise<string> => file.text() } : null);
    }

    input.type = 'file';
    input.hidden = true;
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

/** Replaces the share sheet with a download, and the document picker with a file input. */
export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];

  return {
    async shareFile({ fileName, mimeType, text }): Promise<void> {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = fileName;
      link.click();
      objectUrls.push(link.href);
    },
    pickFile,
    deleteCachedFiles(): void {
      for (const objectUrl of objectUrls.splice(0)) {
        URL.revokeObjectURL(objectUrl);
      }
    },
  };
}
