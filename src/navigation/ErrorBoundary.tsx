import { Component, type ReactNode } from 'react'

import { Button, Text } from '../components'
import { i18n } from '../i18n'
import { LaunchScreen } from './LaunchScreen'

type Props = { children: ReactNode }

/** Replaces a crashed screen with a message, and remounts its children on request. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    const t = i18n.getFixedT(null, 'navigation')
    return (
      <LaunchScreen>
        <Text role="heading" variant="headline" align="center">
          {t('crash.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('crash.message')}
        </Text>
        <Button label={t('crash.action')} onPress={() => this.setState({ hasError: false })} />
      </LaunchScreen>
    )
  }
}
