import type { AxiosRequestConfig } from 'axios';
import { ApiError, isRefusedToken, send } from './http';
import { bearer, tokenFor } from './session';
import { currentAccountId } from '@/store/store';

/** A call belongs to the account that started it: it is never sent as, or shown to, another. */
async function call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const accountId = currentAccountId();
  const sendWith = (token: string) =>
    send<Reply>({ ...request, headers: { ...request.headers, ...bearer(token) } });

  const token = await tokenFor(accountId);
  const reply = await sendWith(token).catch(async (error: unknown) => {
    if (!isRefusedToken(error)) throw error;
    return sendWith(await tokenFor(accountId, token));
  });
  if (currentAccountId() !== accountId) throw new ApiError(401, 'unauthorized');
  return reply;
}

const withBody =
  (method: string) =>
  <Reply = void>(url: string, data: unknown = {}, options?: AxiosRequestConfig) =>
    call<Reply>({ method, url, data, ...options });

/** The signed-in account's calls. They throw `ApiError`. */
export const api = {
  get: <Reply>(url: string, params?: object, options?: AxiosRequestConfig) =>
    call<Reply>({ url, params, ...options }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
};

/** A retry after a lost reply finds the record already gone, which is what was wanted. */
export const deleteOnServer = (url: string) =>
  api.delete(url).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
  });
