export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface FileContent {
  fileName: string;
  content: Buffer | AsyncIterable<Buffer | string>;
}
