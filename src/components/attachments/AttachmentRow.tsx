import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'

import { radii, spacing, useTheme } from '../../theme'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { isPdf, isStoredFile, type Attachment } from './Attachment'
import { PdfPreview } from './PdfPreview'
import { PhotoPreview } from './PhotoPreview'

type Props = {
  attachment: Attachment
  /** The fraction sent, while the file is being uploaded. */
  progress?: number
  onRemove: () => void
}

export function AttachmentRow({ attachment, progress, onRemove }: Props) {
  const { t } = useTranslation('attachments')
  const { colors } = useTheme()
  const Preview = isPdf(attachment) ? PdfPreview : PhotoPreview
  const typeName = isPdf(attachment) ? t('pdf') : t('photo')
  const name = isStoredFile(attachment) ? typeName : attachment.name
  const isUploading = progress !== undefined
  const status = isUploading
    ? t('uploading', { percent: Math.round(progress * 100) })
    : t('tapToView')

  return (
    <View style={[styles.frame, { borderColor: colors.outline }]}>
      <View style={styles.row}>
        <View style={styles.preview}>
          <Preview
            attachment={attachment}
            name={name}
            caption={
              <>
                <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
                  {name}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {status}
                </Text>
              </>
            }
          />
        </View>
        <IconButton
          icon="close"
          label={t('remove', { name })}
          disabled={isUploading}
          onPress={onRemove}
        />
      </View>
      {isUploading && (
        <View style={styles.progress}>
          <ProgressBar aria-label={status} color={colors.accent} animatedValue={progress} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  preview: { flex: 1 },
  progress: { height: 4 },
})
