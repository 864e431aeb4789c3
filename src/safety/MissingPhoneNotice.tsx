import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../components'
import { formatList } from '../formatting'
import { PhoneSheet } from './PhoneSheet'

type Props = { childNames: string[] }

export function MissingPhoneNotice({ childNames }: Props) {
  const { t } = useTranslation('safety')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <Notice
        tone="warning"
        icon="phone-alert-outline"
        title={t('phone.title')}
        message={t('phone.message', { names: formatList(childNames) })}
        action={{ label: t('phone.add'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <PhoneSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
