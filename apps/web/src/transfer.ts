import type { Transfer } from '@toeboard/mobile';

/** Posts the form, or else gets the address. It uses XHR because fetch reports no upload progress. */
export function sendTransfer(
  { url, headers, signal, onProgress }: Transfer,
  form?: FormData,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    request.open(form ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

    (form ? request.upload : request).onprogress = ({ lengthComputable, loaded, total }) => {
      onProgress(lengthComputable ? Math.min(1, loaded / total) : 0);
    };
    request.onload = () => resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = () => reject(new Error('The transfer was cut off'));
    request.onabort = () => reject(signal.reason);
    request.onloadend = () => signal.removeEventListener('abort', abort);
    signal.addEventListener('abort', abort);
    request.send(form);
  });
}
