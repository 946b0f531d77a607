import { MAX_IMPORT_BYTES } from '@domain/limits';
import { useEffect, useState } from 'react';
import { v4 as uuidv4 } from 'uuid';
import {
  useImportClientsMutation,
  useImportUsersMutation,
  type ImportResult,
} from '@/api/generated';
import { toRequestFailure, type RequestFailure } from '@/api/http/request-failure';
import type { PickedDocument } from '@/lib/device/device-services';
import { useAction } from '@/lib/hooks/use-action';
import { useDeviceServices } from '@/lib/hooks/use-app';
import type { ImportKind } from './import-kinds';

const TOO_LARGE_FAILURE: RequestFailure = {
  kind: 'refused',
  message: `That file is over ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Split it and import each part.`,
};

/** `clientTempId` repeats for every save of one file, so a retry after a lost reply gets the first result. */
type ImportFile = PickedDocument & { clientTempId: string };

interface UploadOptions {
  dryRun: boolean;
  sendInvitations?: boolean;
}

export interface ImportState {
  fileName: string | undefined;
  /** The preview, and after saving the outcome. */
  result: ImportResult | null;
  failure: RequestFailure | null;
  isUploading: boolean;
  chooseFile(): Promise<void>;
  /** Previews the chosen file again, or saves it. */
  upload(options: UploadOptions): Promise<void>;
}

export function useImport(kind: ImportKind): ImportState {
  const { documents } = useDeviceServices();
  const [importClients] = useImportClientsMutation();
  const [importUsers] = useImportUsersMutation();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  useEffect(() => () => file?.deleteCopy(), [file]);

  function sendFile(
    { uploadPart, clientTempId }: ImportFile,
    { dryRun, sendInvitations = false }: UploadOptions,
  ): Promise<ImportResult> {
    const request = { dryRun: String(dryRun), body: { clientTempId, file: uploadPart } };
    return kind === 'clients'
      ? importClients(request).unwrap()
      : importUsers({ ...request, sendInvitations: String(sendInvitations) }).unwrap();
  }

  const upload = useAction(async (importFile: ImportFile, options: UploadOptions) => {
    if (importFile.sizeBytes > MAX_IMPORT_BYTES) return setFailure(TOO_LARGE_FAILURE);
    setFailure(null);
    await sendFile(importFile, options).then(setResult, (error) =>
      setFailure(toRequestFailure(error)),
    );
  });

  const pickFile = useAction(async () => {
    const document = await documents.pickSpreadsheet();
    if (!document) return;
    const importFile = { ...document, clientTempId: uuidv4() };
    setFile(importFile);
    setResult(null);
    await upload.run(importFile, { dryRun: true });
  });

  return {
    fileName: file?.name,
    result,
    failure,
    isUploading: upload.isRunning,
    chooseFile: () => pickFile.run(),
    async upload(options) {
      if (file) await upload.run(file, options);
    },
  };
}
