export async function readDataUri(uri: string): Promise<string> {
  if (uri.startsWith('data:')) return uri;
  const blob = await (await fetch(uri)).blob();

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

export function getDataUriBase64(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
