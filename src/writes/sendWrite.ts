import { isResponseError } from '../api/errors'
import { api } from '../api/generated'
import type { AppThunk } from '../redux/store'
import { KEY_HEADER } from './endpoints'
import { selectPendingWrite, writeStarted, type PendingWrite } from './pendingWrites'
import { requestEnded, type Progress } from './writeProgress'

type Mutation = {
  initiate(args: object, options: { track: boolean }): AppThunk<{ unwrap(): Promise<unknown> }>
}

/** Sends `args` under `write.key`, unless the form already has a pending write. Never rejects. */
export function sendWrite(
  write: Omit<PendingWrite, 'sentAt'>,
  args: object,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    // A second tap can arrive before the render that locks the form.
    if (selectPendingWrite(getState(), write.formId)) return
    const { key } = write
    dispatch(writeStarted({ ...write, sentAt: Date.now() }))
    // The key must be in storage before the server can act on it.
    await flushStorage()

    const mutation: Mutation = api.endpoints[write.endpointName]
    const progress = await dispatch(
      mutation.initiate({ ...args, [KEY_HEADER]: key }, { track: false }),
    )
      .unwrap()
      .then((result): Progress => ({ status: 'applied', result }), classifyError)
    dispatch(requestEnded({ key, progress, endedAt: Date.now() }))
  }
}

/** Only a 4xx proves that nothing was written; a 5xx can follow the commit. */
function classifyError(error: unknown): Progress {
  return isResponseError(error) && error.status < 500
    ? { status: 'failed', error }
    : { status: 'checking' }
}
