import type {
  ErrorBody,
  FieldProblem,
  ProblemCode,
  ProblemValues,
} from '@cropprice/core/problems/index';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import { checkConnection, isOnline, reportConnection } from './connection';
import { apiUrl } from '@/config/server';

const TIMEOUT_MS = 15_000;

/** Why a call failed. With no answer at all, `status` is 0 and `code` is `offline`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly values?: ProblemValues,
    readonly fields: FieldProblem[] = [],
  ) {
    super(code);
  }
}

const client = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });

// Every write carries its own id or can be repeated, so all methods are retried alike.
axiosRetry(client, {
  retries: 2,
  shouldResetTimeout: true,
  retryDelay: (retry) => retry * 400,
  retryCondition: (error) =>
    isOnline() && !isCancel(error) && (error.response?.status ?? 500) >= 500,
});

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  const { response } = error;
  const refusal = response?.data?.error;
  if (response && refusal?.code) {
    return new ApiError(response.status, refusal.code, refusal.values, refusal.fields);
  }
  // Silence, or the page of a proxy or a Wi-Fi portal.
  void checkConnection();
  return response ? new ApiError(502, 'server_error') : new ApiError(0, 'offline');
}

/** One call, with no session. Screens use `api`, which adds it. */
export async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  try {
    const { data } = await client.request<Reply>(request);
    reportConnection(true);
    return data;
  } catch (error) {
    throw toApiError(error);
  }
}

export const isRefusedToken = (error: unknown) => error instanceof ApiError && error.status === 401;
