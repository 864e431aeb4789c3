import { Image, StyleSheet } from 'react-native'

import { useCoverPhotoUri } from '../../api/useCoverPhotoUri'

type Props = { url: string }

/** Fills its parent with the photo at the API path `url`. A failed download renders nothing. */
export function CoverPhoto({ url }: Props) {
  const uri = useCoverPhotoUri(url)
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null
}
