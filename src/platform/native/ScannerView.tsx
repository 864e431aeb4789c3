import { Camera, CameraType } from 'react-native-camera-kit'

import type { ScannerViewProps } from '../PlatformServices'

const SCAN_INTERVAL_MS = 500

export function ScannerView({ onScan, isTorchOn = false, style }: ScannerViewProps) {
  return (
    <Camera
      scanBarcode
      allowedBarcodeTypes={['qr', 'code-128']}
      cameraType={CameraType.Back}
      onReadCode={(event) => onScan(event.nativeEvent.codeStringValue)}
      resizeMode="cover"
      scanThrottleDelay={SCAN_INTERVAL_MS}
      style={style}
      testID="scanner-camera"
      torchMode={isTorchOn ? 'on' : 'off'}
    />
  )
}
