import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../content/ListRow'
import { PersonPhotoSheet, type PhotoOwner } from './PersonPhotoSheet'

type Props = { person: PhotoOwner }

export function PersonPhotoRow({ person }: Props) {
  const { t } = useTranslation('account')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <ListRow
        chevron
        icon="camera-outline"
        title={t(person.photoUri ? 'photo.change' : 'photo.add')}
        subtitle={t('photo.summary')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PersonPhotoSheet person={person} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
