import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { BlockingState } from '@/components/BlockingState'
import { Button } from '@/components/Button'
import { LoadingIndicator } from '@/components/LoadingIndicator'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Section } from '@/components/Section'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useBottomMargin } from '@/components/useBottomMargin'
import type { ScreenProps } from '@/navigation/routes'

import { NoticeRow } from './components/NoticeRow'
import { NOTICE_CATEGORIES } from '@/features/licenses/noticesFormat'
import { useNotices } from '@/features/licenses/useNotices'

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation(['licenses', 'common'])
  const paddingBottom = useBottomMargin()
  const { state, retry } = useNotices()
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />

  if (state.status === 'failed') {
    return (
      <BlockingState
        header={header}
        icon="triangle-alert"
        title={t('failure.title')}
        message={t('failure.message')}
      >
        <Button label={t('common:retry')} onPress={retry} />
      </BlockingState>
    )
  }

  return (
    <Screen>
      {header}
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ThemedText color="textMuted">{t('introduction')}</ThemedText>
        {state.status === 'loading' ? (
          <LoadingIndicator label={t('loading')} />
        ) : (
          NOTICE_CATEGORIES.map((category) => (
            <Section key={category} heading={t(`categories.${category}`)}>
              {state.notices
                .filter((notice) => notice.category === category)
                .map((notice) => (
                  <NoticeRow
                    key={`${notice.name}/${notice.textIndex}`}
                    notice={notice}
                    onPress={() =>
                      navigation.navigate('LicenseText', {
                        notice,
                        paragraphs: state.texts[notice.textIndex],
                      })
                    }
                  />
                ))}
            </Section>
          ))
        )}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 6, paddingHorizontal: SCREEN_MARGIN, gap: 18 },
})
