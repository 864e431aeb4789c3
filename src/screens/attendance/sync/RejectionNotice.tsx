import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { BottomSheet, Button, ListRow, Notice, Text } from '../../../components'
import { joinDetails } from '../../../formatting'
import { rejectionsDismissed } from '../../../redux/attendance/queue'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { describeChange } from '../describeChange'

type Props = { style: StyleProp<ViewStyle> }

/** Shows the changes that the server rejected until the user dismisses them. */
export function RejectionNotice({ style }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const rejections = useAppSelector((state) => state.encrypted.attendanceQueue.rejections)
  const [isOpen, setIsOpen] = useState(false)

  function dismissRejections() {
    setIsOpen(false)
    dispatch(rejectionsDismissed())
  }

  return (
    <>
      {rejections.length > 0 && (
        <Notice
          tone="error"
          message={t('rejections.count', { count: rejections.length })}
          action={{ label: t('rejections.review'), onPress: () => setIsOpen(true) }}
          style={style}
        />
      )}
      <BottomSheet
        visible={isOpen}
        title={t('rejections.title')}
        footer={<Button label={t('rejections.dismiss')} onPress={dismissRejections} />}
        onClose={() => setIsOpen(false)}>
        {rejections.map(({ mark, message, sessionTitle }, index) => (
          <ListRow
            key={index}
            title={mark?.personName ?? t('submit.label')}
            subtitle={joinDetails(sessionTitle, mark && describeChange(mark.input))}>
            <Text variant="bodySmall" color="error">
              {message}
            </Text>
          </ListRow>
        ))}
      </BottomSheet>
    </>
  )
}
