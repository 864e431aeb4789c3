import { useState } from 'react'
import { Image, Modal, StyleSheet } from 'react-native'

import { InverseTheme } from '../../theme'
import { Icon } from '../core/Icon'
import { ErrorState } from '../feedback/ErrorState'
import { Header } from '../layout/Header'
import { Screen } from '../layout/Screen'
import { PreviewButton, type PreviewProps } from './PreviewButton'
import { useImageUri } from './useImageUri'
import { ZoomableImage } from './ZoomableImage'

/** A thumbnail that opens the photo full screen. */
export function PhotoPreview({ attachment, ...buttonProps }: PreviewProps) {
  const { name } = buttonProps
  const { uri, error, retry } = useImageUri(attachment)
  const [isOpen, setIsOpen] = useState(false)
  const closeViewer = () => setIsOpen(false)

  return (
    <>
      <PreviewButton {...buttonProps} isLoading={!uri && !error} onPress={() => setIsOpen(true)}>
        {uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-off-outline" color="textSecondary" />
        )}
      </PreviewButton>
      {isOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={closeViewer}>
          <InverseTheme>
            <Screen
              offlineMessage={null}
              header={<Header title={name} leading="close" onLeadingPress={closeViewer} />}>
              {error ? <ErrorState error={error} onRetry={retry} /> : null}
              {uri ? <ZoomableImage uri={uri} name={name} /> : null}
            </Screen>
          </InverseTheme>
        </Modal>
      )}
    </>
  )
}
