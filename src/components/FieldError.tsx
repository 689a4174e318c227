import type { ReactElement } from 'react'

import { ThemedText } from './ThemedText'
import { useAnnouncement } from './useAnnouncement'

/** The reason why a form was not saved. It announces itself. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)
  return (
    <ThemedText variant="caption" color="recording">
      {message}
    </ThemedText>
  )
}
