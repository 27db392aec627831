import type { HttpTransport } from '../transport';

export const fetchTransport: HttpTransport = async ({ url, ...request }) => {
  const response = await fetch(url, request);
  return { status: response.status, body: await response.text() };
};
