import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/errors'
import {
  api,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
  type ClassSession,
  type FavoriteKind,
} from '../../api/generated'
import { IconButton, useOfflineReason, useSnackbar } from '../../components'
import { useAppDispatch } from '../../redux/hooks'

type Props = { classSession: ClassSession; kind: FavoriteKind }

const FIELD_NAMES = { class: 'isFavorite', instructor: 'isInstructorFavorite' } as const

/** The star changes at once, and changes back if the request fails. */
export function FavoriteButton({ classSession, kind }: Props) {
  const { t } = useTranslation('classes')
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [addFavorite] = useAddFavoriteMutation()
  const [removeFavorite] = useRemoveFavoriteMutation()
  const { id, title, instructor } = classSession
  const isFavorite = classSession[FIELD_NAMES[kind]]

  async function toggleFavorite() {
    if (offlineReason) return showSnackbar(offlineReason)
    const patch = dispatch(
      api.util.updateQueryData('getClass', { id }, (draft) => {
        draft[FIELD_NAMES[kind]] = !isFavorite
      }),
    )
    const { error } = await (isFavorite ? removeFavorite : addFavorite)({ id, kind })
    if (error) {
      patch.undo()
      showSnackbar(getErrorMessage(error))
    }
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'link' : 'text'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add', {
        name: kind === 'class' ? title : instructor,
      })}
      onPress={toggleFavorite}
    />
  )
}
