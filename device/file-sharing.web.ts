let objectUrl: string | undefined;

export function deleteCachedFiles(): void {
  if (objectUrl) URL.revokeObjectURL(objectUrl);
}

/** Downloads the file. */
export async function shareFile(
  fileName: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  deleteCachedFiles();
  objectUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
}
