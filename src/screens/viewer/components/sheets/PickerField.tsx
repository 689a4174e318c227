import { Picker } from '@react-native-picker/picker'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Dialog, dialogStyles } from '@/components/Dialog'
import { Icon } from '@/components/Icon'
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'

interface PickerFieldProps<Value extends string> {
  /** Read by screen readers, and the title of the iOS dialog. */
  label: string
  options: readonly Value[]
  getOptionLabel: (option: Value) => string
  value: Value
  onChange: (value: Value) => void
}

/** Shows `value`, and opens the platform's picker when pressed. */
export const PickerField = Platform.OS === 'ios' ? WheelField : DropdownField

/** The native spinner lies transparent over the text, and opens its own menu. */
function DropdownField<Value extends string>(
  props: PickerFieldProps<Value>
): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View>
      <View aria-hidden style={isOpen && styles.pressed}>
        <ValueText text={props.getOptionLabel(props.value)} />
      </View>
      <Picker
        mode="dropdown"
        aria-label={props.label}
        accessibilityLabel={props.label}
        selectedValue={props.value}
        onValueChange={(value) => props.onChange(value)}
        onFocus={() => setIsOpen(true)}
        onBlur={() => setIsOpen(false)}
        style={[StyleSheet.absoluteFill, styles.spinner]}
      >
        {renderItems(props)}
      </Picker>
    </View>
  )
}

/** The iOS picker is an inline wheel, so it is presented in a dialog. */
function WheelField<Value extends string>(
  props: PickerFieldProps<Value>
): ReactElement {
  const { t } = useTranslation(['viewer', 'common'])
  const colors = useColors()
  /** The wheel's value while the dialog is open. */
  const [draftValue, setDraftValue] = useState<Value | null>(null)
  const valueText = props.getOptionLabel(props.value)

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.label}
        aria-valuetext={valueText}
        onPress={() => setDraftValue(props.value)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <ValueText text={valueText} />
      </Pressable>
      {draftValue !== null && (
        <Dialog
          title={props.label}
          onClose={() => setDraftValue(null)}
          actions={
            <>
              <Button
                label={t('common:cancel')}
                variant="neutral"
                onPress={() => setDraftValue(null)}
                style={dialogStyles.action}
              />
              <Button
                label={t('mappings.choose')}
                onPress={() => {
                  props.onChange(draftValue)
                  setDraftValue(null)
                }}
                style={dialogStyles.action}
              />
            </>
          }
        >
          <Picker
            testID="picker-wheel"
            selectedValue={draftValue}
            onValueChange={(value) => setDraftValue(value)}
            itemStyle={{ color: colors.text }}
          >
            {renderItems(props)}
          </Picker>
        </Dialog>
      )}
    </>
  )
}

function renderItems<Value extends string>({
  options,
  getOptionLabel,
}: PickerFieldProps<Value>): ReactElement[] {
  return options.map((option) => (
    <Picker.Item key={option} value={option} label={getOptionLabel(option)} />
  ))
}

function ValueText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.value}>
      <ThemedText
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {text}
      </ThemedText>
      <Icon name="chevron-down" size={15} color="textMuted" />
    </View>
  )
}

const styles = StyleSheet.create({
  value: {
    minHeight: MIN_TARGET_SIZE + 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  text: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  // Android hides a view with opacity 0 from screen readers.
  spinner: {
    width: '100%',
    height: '100%',
    backgroundColor: 'transparent',
    opacity: 0.011,
  },
})
