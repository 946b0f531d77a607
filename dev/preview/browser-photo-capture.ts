import { createFakePhotoCapture } from '../fakes/fake-photo-capture';

function readDataUri(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

function selectImageFiles(maxCount: number): Promise<string[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp';
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      resolve(Promise.all(files.map(readDataUri)));
    };
    input.click();
  });
}

export const browserPhotoCapture = createFakePhotoCapture(selectImageFiles);
