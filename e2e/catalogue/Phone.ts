import { isDeepStrictEqual } from 'node:util'

import { expect, type CDPSession, type Page, type Request } from '@playwright/test'

import type { Language } from '../../src/i18n'

export type Display = {
  colorScheme: 'light' | 'dark'
  width: keyof typeof MODELS
  language: Language
  fontScale: number
}

const MODELS = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 640, insets: { top: 24, bottom: 0 } },
}

const DEFAULT_DISPLAY: Display = { colorScheme: 'light', width: 390, language: 'en', fontScale: 1 }

/** Changes the emulated phone's settings while the app keeps running. */
export class Phone {
  private readonly pendingRequests = new Set<Request>()
  private display?: Display

  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {
    page.on('request', (request) => this.pendingRequests.add(request))
    page.on('requestfinished', (request) => this.pendingRequests.delete(request))
    page.on('requestfailed', (request) => this.pendingRequests.delete(request))
  }

  async setModel(width: Display['width']): Promise<void> {
    const { height, insets } = MODELS[width]
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets })
    await this.page.setViewportSize({ width, height })
  }

  /** Settings missing from `overrides` return to their defaults. */
  async setDisplay(overrides: Partial<Display> = {}): Promise<void> {
    const display = { ...DEFAULT_DISPLAY, ...overrides }
    if (isDeepStrictEqual(display, this.display)) return
    if (display.width !== this.display?.width) await this.setModel(display.width)
    this.display = display
    await this.page.emulateMedia({ colorScheme: display.colorScheme })
    await this.page.evaluate(async ({ language, fontScale }) => {
      await window.previewDevice.setLanguage(language)
      window.previewDevice.setFontScale(fontScale)
    }, display)
    await this.waitUntilIdle()
  }

  /** Waits until the responses have arrived and the app has rendered them. */
  async waitUntilIdle(): Promise<void> {
    await this.waitForRendering()
    while (this.pendingRequests.size > 0) {
      await expect.poll(() => this.pendingRequests.size, { intervals: [25] }).toBe(0)
      await this.waitForRendering()
    }
  }

  /** Holds requests to `path` and returns a function that fails them, and later ones, with 500. */
  async holdRequests(path: RegExp): Promise<() => void> {
    let failRequests = () => {}
    const failure = new Promise<void>((resolve) => (failRequests = resolve))
    await this.page.route(
      ({ pathname }) => path.test(pathname),
      async (route, request) => {
        if (request.isNavigationRequest()) return route.continue()
        this.pendingRequests.delete(request)
        await failure
        return route.fulfill({ status: 500 })
      },
    )
    return failRequests
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
    await this.page.waitForFunction((expected) => navigator.onLine === expected, !isOffline)
    await this.waitUntilIdle()
  }

  private async waitForRendering(): Promise<void> {
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame)
      // The app reads new safe-area insets at the end of a transition.
      const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition)
      await Promise.allSettled(transitions.map(({ finished }) => finished))
      await new Promise(requestAnimationFrame)
    })
  }
}
