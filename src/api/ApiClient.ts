import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios'

import type { PlatformServices, Tokens, TokenStorage } from '../platform/PlatformServices'
import { trackRequiredUpdate, type RequiredUpdate } from './appVersion'
import { convertToApiError } from './errors'
import { createHttp } from './http'
import {
  exchangeCode,
  exchangeRefreshToken,
  isGrantRejected,
  revokeRefreshToken,
  type AuthorizationRequest,
} from './oauth'

type Callbacks = {
  isOnline(): boolean
  /** Called when a request's outcome contradicts what `isOnline` returned at its start. */
  onConnectivityChange(isOnline: boolean): void
  onBusy(): void
  onSessionExpired(): void
}

/** `expiresAt` is unknown for restored tokens. */
type Session = { tokens: Tokens; expiresAt?: number; pendingRefresh?: Promise<void> }

/** The paths that `sendRequest` can also read before sign-in. */
const PUBLIC_PATHS = ['/branches']

/** Holds the session's tokens and sends requests with them. */
export class ApiClient {
  readonly requiredUpdate: RequiredUpdate
  private readonly callbacks: Callbacks
  private readonly http: AxiosInstance
  private readonly tokenStorage: TokenStorage
  private session: Session | null = null

  constructor(services: Pick<PlatformServices, 'apiUrl' | 'tokenStorage'>, callbacks: Callbacks) {
    this.callbacks = callbacks
    this.http = createHttp(services.apiUrl, callbacks.onBusy)
    this.requiredUpdate = trackRequiredUpdate(this.http)
    this.tokenStorage = services.tokenStorage
  }

  /** Returns whether a session was stored. Needs no network. */
  async restoreSession(): Promise<boolean> {
    const tokens = await this.tokenStorage.getTokens()
    this.session = tokens && { tokens }
    return this.session !== null
  }

  async startSession(request: AuthorizationRequest, code: string): Promise<void> {
    const { tokens, expiresAt } = await exchangeCode(this.http, request, code)
    await this.tokenStorage.setTokens(tokens)
    this.session = { tokens, expiresAt }
  }

  async endSession(): Promise<void> {
    this.session = null
    await this.tokenStorage.clearTokens()
  }

  /** Needs no session. */
  revokeRefreshToken(refreshToken: string): Promise<void> {
    return revokeRefreshToken(this.http, refreshToken)
  }

  /** Rejects when the server cannot be reached. Needs no session. */
  async checkHealth(): Promise<void> {
    await this.http.get('/healthz')
  }

  /** For the WebSocket and images. The token may have expired; any `sendRequest` renews it. */
  getAccessToken(): string | null {
    return this.session?.tokens.accessToken ?? null
  }

  getRefreshToken(): string | null {
    return this.session?.tokens.refreshToken ?? null
  }

  /** Returns the response body, or throws an `ApiError`. */
  async sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const wasOnline = this.callbacks.isOnline()
    try {
      const result = await this.sendWithRefresh<Result>(config)
      if (!wasOnline) this.callbacks.onConnectivityChange(true)
      return result
    } catch (cause) {
      const error = convertToApiError(cause)
      if (wasOnline && error.kind === 'offline') this.callbacks.onConnectivityChange(false)
      if (!wasOnline && error.kind === 'response') this.callbacks.onConnectivityChange(true)
      throw error
    }
  }

  private async sendWithRefresh<Result>(config: AxiosRequestConfig): Promise<Result> {
    const session = this.session
    if (session === null && PUBLIC_PATHS.some((path) => path === config.url)) {
      return (await this.http.request<Result>(config)).data
    }
    this.assertCurrent(session)
    if (session.expiresAt !== undefined && session.expiresAt <= Date.now()) {
      await this.joinRefresh(session)
    }
    const sentTokens = session.tokens
    try {
      return await this.sendOnce<Result>(session, config)
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error
    }

    this.assertCurrent(session)
    // A 401 can arrive after another request has already replaced the tokens.
    if (session.tokens === sentTokens) await this.joinRefresh(session)
    return this.sendOnce<Result>(session, config)
  }

  private async sendOnce<Result>(session: Session, config: AxiosRequestConfig): Promise<Result> {
    const response = await this.http.request<Result>({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${session.tokens.accessToken}` },
    })
    this.assertCurrent(session)
    return response.data
  }

  /** Starts a refresh unless one is in progress, and waits for it. */
  private joinRefresh(session: Session): Promise<void> {
    session.pendingRefresh ??= this.refreshTokens(session)
    return session.pendingRefresh
  }

  private async refreshTokens(session: Session): Promise<void> {
    try {
      const { tokens, expiresAt } = await exchangeRefreshToken(
        this.http,
        session.tokens.refreshToken,
      )
      this.assertCurrent(session)
      session.tokens = tokens
      session.expiresAt = expiresAt
      await this.tokenStorage.setTokens(tokens)
    } catch (error) {
      if (isGrantRejected(error) && session === this.session) this.callbacks.onSessionExpired()
      throw error
    } finally {
      session.pendingRefresh = undefined
    }
  }

  /** Discards a response that arrives after its user has signed out. */
  private assertCurrent(session: Session | null): asserts session is Session {
    if (session === null || session !== this.session) {
      throw new Error('The session of this request has ended')
    }
  }
}
