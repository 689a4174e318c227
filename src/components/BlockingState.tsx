import type { ReactElement, ReactNode } from 'react'

import { ActionCard } from './ActionCard'
import type { IconName } from './Icon'
import { Screen } from './Screen'
import { ScrollingStatusMessage } from './StatusMessage'

interface BlockingStateProps {
  header?: ReactNode
  icon: IconName
  title: string
  message: string
  /** The buttons that lead on, the main one first. */
  children: ReactNode
}

/** A whole screen that says what stopped the user and what to do next. */
export function BlockingState({
  header,
  children,
  ...messageProps
}: BlockingStateProps): ReactElement {
  return (
    <Screen>
      {header}
      <ScrollingStatusMessage tone="warning" {...messageProps} />
      <ActionCard>{children}</ActionCard>
    </Screen>
  )
}
