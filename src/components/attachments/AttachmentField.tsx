import type { FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useTheme } from '../../theme'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { FieldFrame } from '../forms/FieldFrame'
import { useFieldController, type FieldProps } from '../forms/useFieldController'
import { getAttachmentKey, type Attachment } from './Attachment'
import { AttachmentRow } from './AttachmentRow'
import {
  MAX_FILE_MEGABYTES,
  useAttachmentPicker,
  type AttachmentSource,
} from './useAttachmentPicker'
import type { UploadProgress } from './useAttachmentUpload'
import { useDeletePickedFiles } from './useDeletePickedFiles'

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
  { source: 'files', icon: 'folder-outline' },
] as const

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<
  Values,
  Name
> & {
  maxCount: number
  imagesOnly?: boolean
  /** From `useAttachmentUpload`. */
  progress: UploadProgress
}

/** A form field whose value is an `Attachment[]`. */
export function AttachmentField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { label, hint, maxCount, imagesOnly = false, progress } = props
  const { t } = useTranslation('attachments')
  const { colors } = useTheme()
  const { field, error, containerRef } = useFieldController(props)
  const { pickFile, pickerError } = useAttachmentPicker(imagesOnly)
  const deletePickedFiles = useDeletePickedFiles()
  const attachments: Attachment[] = field.value
  const defaultHint = t(imagesOnly ? 'imageHint' : 'fileHint', { megabytes: MAX_FILE_MEGABYTES })

  async function addAttachment(source: AttachmentSource) {
    const file = await pickFile(source)
    if (file) {
      field.onChange([...attachments, file])
    }
  }

  function removeAttachment(attachment: Attachment) {
    field.onChange(attachments.filter((other) => other !== attachment))
    deletePickedFiles([attachment])
  }

  return (
    <FieldFrame
      ref={containerRef}
      label={label}
      hint={hint ?? defaultHint}
      error={pickerError ?? error}>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={getAttachmentKey(attachment)}
          attachment={attachment}
          progress={progress[getAttachmentKey(attachment)]}
          onRemove={() => removeAttachment(attachment)}
        />
      ))}
      {attachments.length < maxCount && (
        <View style={styles.sources}>
          {SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              aria-label={t(`sources.${source}`)}
              onPress={() => addAttachment(source)}
              style={[styles.source, { backgroundColor: colors.surface }]}>
              <Icon name={icon} />
              <Text variant="bodySmallMedium">{t(`sources.${source}`)}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
})
