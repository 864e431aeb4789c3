import axios, { type AxiosInstance } from 'axios'
import axiosRetry, { retryAfter } from 'axios-retry'
import qs from 'qs'

import { i18n } from '../i18n'
import { convertToApiError } from './errors'
import { sendWithDeadline } from './sendWithDeadline'

const TIMEOUT_MS = 20_000
const MAX_BUSY_RETRIES = 5

/** Creates the transport for every request. It calls `onBusy` before each retry of a 503. */
export function createHttp(apiUrl: string, onBusy: () => void): AxiosInstance {
  const http = axios.create({
    adapter: sendWithDeadline,
    baseURL: apiUrl,
    // The access token must never be sent to another origin.
    allowAbsoluteUrls: false,
    paramsSerializer: (params) => qs.stringify(params, { arrayFormat: 'repeat', skipNulls: true }),
    timeout: TIMEOUT_MS,
  })

  http.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', i18n.language)
    return config
  })

  // All attempts share one timeout. Jitter prevents clients from retrying simultaneously.
  axiosRetry(http, {
    onRetry: onBusy,
    retries: MAX_BUSY_RETRIES,
    retryCondition: (error) => convertToApiError(error).kind === 'busy',
    retryDelay: (retryCount, error) => retryAfter(error) * (1 + Math.random() * retryCount),
  })

  return http
}
