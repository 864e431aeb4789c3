import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { DateTimePickerProps } from '../PlatformServices'

/** iOS provides the wheels but no dialog, so this presents them in a system-styled sheet. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { i18n } = useTranslation()
  const insets = useSafeAreaInsets()
  const [selectedValue, setSelectedValue] = useState(props.value)

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <Pressable accessible={false} onPress={props.onCancel} style={styles.backdrop} />
      <View
        onAccessibilityEscape={props.onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.toolbar}>
          <TouchableOpacity
            accessibilityRole="button"
            onPress={props.onCancel}
            style={styles.button}>
            <Text style={styles.buttonLabel}>{props.cancelLabel}</Text>
          </TouchableOpacity>
          <Text accessibilityRole="header" style={styles.title}>
            {props.title}
          </Text>
          <TouchableOpacity
            accessibilityRole="button"
            onPress={() => props.onConfirm(selectedValue)}
            style={styles.button}>
            <Text style={styles.buttonLabel}>{props.confirmLabel}</Text>
          </TouchableOpacity>
        </View>
        <DateTimePicker
          display="spinner"
          locale={i18n.language}
          maximumDate={props.maximumDate}
          minimumDate={props.minimumDate}
          mode={props.mode}
          onValueChange={(_event, value) => setSelectedValue(value)}
          testID="date-time-wheels"
          value={selectedValue}
        />
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: PlatformColor('tertiarySystemBackground'),
  },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    color: PlatformColor('label'),
    fontSize: 17,
    fontWeight: '600',
    textAlign: 'center',
  },
  button: { justifyContent: 'center', minHeight: 56, paddingHorizontal: 20 },
  // AccentColor is defined in ios/Fieldhouse/Images.xcassets.
  buttonLabel: { color: PlatformColor('AccentColor'), fontSize: 17 },
})
