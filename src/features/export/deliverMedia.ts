import type { Result } from '@/domain/result'
import type { Services } from '@/services/Services'

const MIME_TYPES = { photo: 'image/png', video: 'video/mp4' }

export interface ExportedMedia {
  type: keyof typeof MIME_TYPES
  /** Resolves to the path of the file, which it may first have to write. */
  prepareFile(): Promise<Result<string>>
  onSaved?(): void
}

export type DeliveryOutcome =
  'saved' | 'shared' | 'denied' | 'saveFailed' | 'shareFailed'

/** Never rejects. */
export async function saveToPhotos(
  { permissions, photoLibrary }: Services,
  media: ExportedMedia
): Promise<DeliveryOutcome> {
  const isGranted = await permissions
    .requestPermission('photos')
    .catch(() => false)
  if (!isGranted) return 'denied'
  const file = await media.prepareFile()
  const saved = file.ok
    ? await photoLibrary.saveMedia(file.value, media.type)
    : file
  if (!saved.ok) return 'saveFailed'
  media.onSaved?.()
  return 'saved'
}

/** Never rejects. A dismissed share sheet counts as `shared`. */
export async function shareMedia(
  { shareSheet }: Services,
  media: ExportedMedia
): Promise<DeliveryOutcome> {
  const file = await media.prepareFile()
  if (!file.ok) return 'shareFailed'
  return shareSheet.shareFile(file.value, MIME_TYPES[media.type]).then(
    () => 'shared',
    () => 'shareFailed'
  )
}
