import axios, { AxiosError, isAxiosError, type AxiosAdapter } from 'axios'

const sendRequest = axios.getAdapter(axios.defaults.adapter)

/**
 * An adapter that enforces `config.timeout` with a timer. The native timeout stays off: Android
 * reports it as a network error, and on iOS it restarts whenever a byte arrives.
 */
export const sendWithDeadline: AxiosAdapter = async (config) => {
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), config.timeout)
  const signal = config.signal
    ? AbortSignal.any([config.signal as AbortSignal, deadline.signal])
    : deadline.signal
  try {
    return await sendRequest({ ...config, signal, timeout: 0 })
  } catch (error) {
    if (deadline.signal.aborted) {
      throw new AxiosError(`Timeout of ${config.timeout} ms exceeded`, AxiosError.ETIMEDOUT, config)
    }
    // axios-retry repeats `error.config`, which must have the caller's timeout and signal.
    if (isAxiosError(error)) error.config = config
    throw error
  } finally {
    clearTimeout(timer)
  }
}
