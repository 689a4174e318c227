import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useBottomMargin } from '@/components/useBottomMargin'
import type { ScreenProps } from '@/navigation/routes'

export function LicenseTextScreen({
  navigation,
  route,
}: ScreenProps<'LicenseText'>): ReactElement {
  const { notice, paragraphs } = route.params
  const paddingBottom = useBottomMargin()
  return (
    <Screen>
      <ScreenHeader title={notice.name} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Card>
          <Row
            icon="scale"
            title={notice.license}
            description={notice.copyright}
          />
        </Card>
        {paragraphs.map((paragraph, index) => (
          <ThemedText key={index} variant="caption" selectable>
            {paragraph}
          </ThemedText>
        ))}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 6, paddingHorizontal: SCREEN_MARGIN, gap: 14 },
})
