import type { Page } from '@playwright/test'

import type { ScreenParams } from '../../src/navigation/params'
import type { UserRecord } from '../support/generated'
import type { TestData } from '../support/TestData'

export type Step = (page: Page) => Promise<unknown>

/** A screen, a sheet or one state of either. */
export type View = {
  name: string
  /** The navigator's route. A view that has one is also captured offline. */
  route?: keyof ScreenParams
  /** The actions that open this view, starting from the scenario's previous view. */
  steps?: Step[]
  /** The API paths that are delayed for the loading state and fail for the error state. */
  requestPath?: RegExp
}

/** The views that one launch of the app visits, in order. */
export type Scenario = {
  name: string
  /** Creates the scenario's data. Without `user`, the app starts signed out. */
  setUp(data: TestData): Promise<{ user?: UserRecord; target: string }>
  views: View[]
}

/** A page that currently shows the view `name`. */
export type Visit = { name: string; page: Page }
