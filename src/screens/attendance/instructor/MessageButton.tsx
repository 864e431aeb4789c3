import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  SessionMessageResponse,
  SessionResponse,
  UnreachedPerson,
} from '../../../api/generated'
import { BottomSheet, Button, CallButton, ListRow, useSnackbar } from '../../../components'
import { MessageSheet } from './MessageSheet'

type Props = { session: SessionResponse }

/** Sends a message to the session's families, then lists the `unreached` adults to call. */
export function MessageButton({ session }: Props) {
  const { t } = useTranslation(['attendance', 'common'])
  const showSnackbar = useSnackbar()
  const [isWriting, setIsWriting] = useState(false)
  const [unreachedPersons, setUnreachedPersons] = useState<UnreachedPerson[]>([])
  const closeCallList = () => setUnreachedPersons([])

  function reportDelivery({ reachedCount, unreached }: SessionMessageResponse) {
    setIsWriting(false)
    setUnreachedPersons(unreached)
    showSnackbar(t('message.sent', { count: reachedCount }))
  }

  return (
    <>
      <Button variant="outline" label={t('message.title')} onPress={() => setIsWriting(true)} />
      {isWriting && (
        <MessageSheet
          session={session}
          onSent={reportDelivery}
          onClose={() => setIsWriting(false)}
        />
      )}
      <BottomSheet
        visible={unreachedPersons.length > 0}
        title={t('message.unreached', { count: unreachedPersons.length })}
        subtitle={t('message.unreachedHint')}
        footer={<Button label={t('common:done')} onPress={closeCallList} />}
        onClose={closeCallList}>
        {unreachedPersons.map(({ id, fullName, phone }) => (
          <ListRow
            key={id}
            title={fullName}
            subtitle={phone ?? t('alerts.noPhone')}
            trailing={phone ? <CallButton name={fullName} phone={phone} /> : null}
          />
        ))}
      </BottomSheet>
    </>
  )
}
