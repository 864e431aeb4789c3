import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import type { ScannerViewProps } from '../../src/platform/PlatformServices'

/** Replaces the camera with a text field: type a code and press Enter to scan it. */
export function PreviewScannerView({ onScan, style }: ScannerViewProps) {
  const [code, setCode] = useState('')

  function submitCode() {
    onScan(code)
    setCode('')
  }

  return (
    <View style={[styles.camera, style]}>
      <TextInput
        aria-label="Simulated scan"
        placeholder="Type a code, press Enter"
        placeholderTextColor="#C9CDD2"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        style={styles.input}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#262A2E' },
  input: { width: 200, minHeight: 44, color: '#FFFFFF', textAlign: 'center' },
})
