import { useEffect } from 'react'

import { usePlatformServices } from '../../../platform/PlatformServicesContext'
import { useAppSelector } from '../../../redux/hooks'

/** Keeps a copy of each of the draft's photos for as long as the draft refers to it. */
export function useDraftPhotoStorage(): void {
  const { draftFiles } = usePlatformServices()
  // The draft is null until the stored state has been restored.
  const isRestored = useAppSelector((state) => state.session.status !== 'restoring')
  const photos = useAppSelector((state) => state.encrypted.incidentDraft?.values.photos)

  useEffect(() => {
    if (isRestored) draftFiles.setFiles(photos ?? [])
  }, [draftFiles, isRestored, photos])
}
