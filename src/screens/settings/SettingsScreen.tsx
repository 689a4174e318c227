import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Notice } from '@/components/Notice'
import { PressableRow, Row } from '@/components/Row'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useBottomMargin } from '@/components/useBottomMargin'
import { useAppInstance } from '@/features/launch/appInstance'
import {
  updatePreferences,
  usePreferences,
} from '@/features/settings/preferences'
import type { ScreenProps } from '@/navigation/routes'

import { version } from '../../../package.json'
import { StorageSection } from './components/StorageSection'

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const app = useAppInstance()
  const paddingBottom = useBottomMargin()
  const { transcriptionEnabled } = usePreferences()
  const [hasSaveFailed, setHasSaveFailed] = useState(false)

  async function setTranscriptionEnabled(isEnabled: boolean): Promise<void> {
    const result = await updatePreferences(app, {
      transcriptionEnabled: isEnabled,
    })
    setHasSaveFailed(!result.ok)
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {hasSaveFailed && (
          <Notice
            icon="triangle-alert"
            tone="warning"
            message={t('common:saveFailed')}
          />
        )}
        <Section heading={t('transcription.heading')}>
          <SwitchRow
            title={t('transcription.title')}
            description={t('transcription.description')}
            isOn={transcriptionEnabled}
            onChange={(isOn) => void setTranscriptionEnabled(isOn)}
          />
        </Section>
        <StorageSection />
        <Section heading={t('privacy.heading')}>
          <View accessible style={styles.privacy}>
            <Icon name="shield-check" color="accent" />
            <View style={styles.privacyTexts}>
              <ThemedText variant="label">{t('privacy.title')}</ThemedText>
              <ThemedText variant="caption" color="textMuted">
                {t('privacy.message')}
              </ThemedText>
            </View>
          </View>
        </Section>
        <Section heading={t('about.heading')}>
          <Row title={t('about.version')}>
            <ThemedText variant="caption" color="textMuted">
              {version}
            </ThemedText>
          </Row>
          <PressableRow
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          >
            <Icon name="chevron-right" size={18} color="textMuted" />
          </PressableRow>
        </Section>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 14, paddingHorizontal: SCREEN_MARGIN, gap: 18 },
  privacy: {
    paddingHorizontal: 14,
    paddingVertical: 14,
    flexDirection: 'row',
    gap: 12,
  },
  privacyTexts: { flex: 1, gap: 4 },
})
