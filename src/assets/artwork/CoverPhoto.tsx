import { Image, StyleSheet } from 'react-native'

import { useImageUri } from '../../components/attachments/useImageUri'

type Props = { url: string }

/** Fills its parent with the photo at the API path `url`. A failed download renders nothing. */
export function CoverPhoto({ url }: Props) {
  const { uri } = useImageUri({ url, mimeType: 'image/*' })
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null
}
