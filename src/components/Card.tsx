import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, SCREEN_MARGIN } from './theme'
import { useColors } from './useColors'

/** A grouped surface with a separator between its children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors()
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View
              style={[styles.separator, { backgroundColor: colors.border }]}
            />
          )}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.thumbnail, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: SCREEN_MARGIN },
})
