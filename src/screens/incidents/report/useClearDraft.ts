import { useDeletePickedFiles } from '../../../components'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { incidentDraftCleared } from '../../../redux/incidentDraft'

/** Returns a function that erases the draft and its picked photos. */
export function useClearDraft(): () => void {
  const dispatch = useAppDispatch()
  const deletePickedFiles = useDeletePickedFiles()
  const photos = useAppSelector((state) => state.encrypted.incidentDraft?.values.photos)
  return () => {
    dispatch(incidentDraftCleared())
    deletePickedFiles(photos ?? [])
  }
}
