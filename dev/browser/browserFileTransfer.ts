import type { PickedFile } from '../../src/services/FileService';
import type { FileTransfer } from '../fakes/fakeFiles';

function toPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    // File.text() would drop a byte order mark, which the phone keeps.
    readText: async () =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer()),
  };
}

export const browserFileTransfer: FileTransfer = {
  downloadFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  uploadFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.click();
    }),
};
