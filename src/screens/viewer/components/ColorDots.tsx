import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

interface ColorDotsProps {
  colors: readonly string[]
  size?: number
}

export function ColorDots({ colors, size = 8 }: ColorDotsProps): ReactElement {
  return (
    <View style={styles.dots}>
      {colors.map((backgroundColor, index) => (
        <View
          key={index}
          style={{
            width: size,
            height: size,
            borderRadius: size / 2,
            backgroundColor,
          }}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 4 },
})
