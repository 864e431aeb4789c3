import { sha256 } from '@noble/hashes/sha2'
import { base64urlnopad } from '@scure/base'
import { isAxiosError, type AxiosInstance } from 'axios'
import qs from 'qs'
import { v4 as createUuid } from 'uuid'

import { i18n } from '../i18n'
import type { Tokens } from '../platform/PlatformServices'
import type { TokenResponse } from './generated'

const CLIENT_ID = 'fieldhouse-app'

export type AuthorizationRequest = {
  url: string
  redirectUri: string
  state: string
  codeVerifier: string
}

/** `expiresAt` is the access token's expiry in epoch milliseconds, on the device's clock. */
type Grant = { tokens: Tokens; expiresAt: number }

export function createAuthorizationRequest(
  apiUrl: string,
  redirectUri: string,
): AuthorizationRequest {
  const state = createUuid()
  // RFC 7636 requires at least 43 characters, and one UUID has 36.
  const codeVerifier = createUuid() + createUuid()
  const query = qs.stringify({
    client_id: CLIENT_ID,
    code_challenge: base64urlnopad.encode(sha256(codeVerifier)),
    code_challenge_method: 'S256',
    redirect_uri: redirectUri,
    response_type: 'code',
    state,
    ui_locales: i18n.language,
  })
  return { url: `${apiUrl}/auth/authorize?${query}`, redirectUri, state, codeVerifier }
}

export function buildPasswordChangeUrl(apiUrl: string, email: string): string {
  const query = qs.stringify({ login_hint: email, ui_locales: i18n.language })
  return `${apiUrl}/auth/change-password?${query}`
}

/** Returns null when `redirectUrl` carries an error or answers another request. */
export function parseAuthorizationCode(
  request: AuthorizationRequest,
  redirectUrl: string,
): string | null {
  const { code, state } = qs.parse(redirectUrl.split(/[?#]/)[1])
  return state === request.state && typeof code === 'string' ? code : null
}

export function exchangeCode(
  http: AxiosInstance,
  request: AuthorizationRequest,
  code: string,
): Promise<Grant> {
  return requestTokens(http, '/auth/token', {
    code,
    code_verifier: request.codeVerifier,
    grant_type: 'authorization_code',
    redirect_uri: request.redirectUri,
  })
}

export function exchangeRefreshToken(http: AxiosInstance, refreshToken: string): Promise<Grant> {
  return requestTokens(http, '/auth/refresh', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  })
}

export async function revokeRefreshToken(http: AxiosInstance, token: string): Promise<void> {
  await postForm(http, '/auth/revoke', { token, token_type_hint: 'refresh_token' })
}

/** True for an OAuth error response; false for a timeout, a 5xx or a network error. */
export function isGrantRejected(error: unknown): boolean {
  return isAxiosError(error) && (error.response?.status === 400 || error.response?.status === 401)
}

async function requestTokens(http: AxiosInstance, url: string, fields: Record<string, string>) {
  const { data } = await postForm<TokenResponse>(http, url, fields)
  return {
    tokens: { accessToken: data.access_token, refreshToken: data.refresh_token },
    expiresAt: Date.now() + data.expires_in * 1000,
  }
}

function postForm<Result>(http: AxiosInstance, url: string, fields: Record<string, string>) {
  return http.post<Result>(url, qs.stringify({ ...fields, client_id: CLIENT_ID }), {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  })
}
