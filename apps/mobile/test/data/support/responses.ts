import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** Answers `request` as an axios adapter would. */
export async function respondWith(
  request: InternalAxiosRequestConfig,
  status: number,
  body: string,
) {
  const response = { status, statusText: '', headers: {}, data: body, config: request };
  if (status >= 400) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, request, null, response);
  }
  return response;
}
