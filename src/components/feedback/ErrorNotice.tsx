import type { StyleProp, ViewStyle } from 'react-native'
import { getErrorMessage } from '../../api/errors'
import { Notice } from './Notice'

type Props = { error: unknown; style?: StyleProp<ViewStyle> }

/** Shows the message of a failed request, or nothing when `error` is unset. */
export function ErrorNotice({ error, style }: Props) {
  return error ? <Notice tone="error" message={getErrorMessage(error)} style={style} /> : null
}
