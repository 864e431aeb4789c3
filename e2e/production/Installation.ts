import { expect } from '@playwright/test'
import { execFileSync, spawn, type ChildProcess } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { closeSync, openSync } from 'node:fs'
import { mkdir, readdir, readFile } from 'node:fs/promises'
import { createServer, type AddressInfo } from 'node:net'
import path from 'node:path'
import PostalMime, { type Email } from 'postal-mime'

import { apiPort, previewServer } from '../../playwright.config'

const SERVER_DIRECTORY = path.resolve('server')
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python')
const STARTUP_TIMEOUT_MS = 300_000

async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return String(port)
}

/** The production API and worker on an empty database, with an SMTP server and no gateway. */
export class Installation {
  readonly apiUrl = `http://localhost:${apiPort}`
  private env = process.env
  private readonly processes: { child: ChildProcess; exit: Promise<unknown> }[] = []

  constructor(private readonly directory: string) {}

  async start(): Promise<void> {
    const smtpPort = await findFreePort()
    this.env = {
      ...process.env,
      DATABASE_URL: this.runModule('dev.empty_database').trim(),
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: this.apiUrl,
      UPLOAD_DIRECTORY: path.join(this.directory, 'uploads'),
      OAUTH_REDIRECT_URIS: `${previewServer.url}/preview-callback.html`,
      BROKER_URL: undefined,
      PAYMENT_GATEWAY: undefined,
      MAIL_SERVER: '127.0.0.1',
      MAIL_PORT: smtpPort,
      MAIL_SECURITY: 'none',
      MAIL_USERNAME: undefined,
      MAIL_FROM: 'desk@example.org',
    }
    await mkdir(this.directory, { recursive: true })
    this.runModule('fieldhouse', 'migrate')

    const mailboxOptions = ['--class=aiosmtpd.handlers.Mailbox', path.join(this.directory, 'mail')]
    this.startModule('aiosmtpd', '--nosetuid', `--listen=127.0.0.1:${smtpPort}`, ...mailboxOptions)
    this.startModule('fieldhouse', 'serve', `--port=${apiPort}`, '--workers=2')
    this.startModule('fieldhouse', 'worker', '--concurrency=2')
    await expect(() => fetch(`${this.apiUrl}/healthz`)).toPass({ timeout: STARTUP_TIMEOUT_MS })
  }

  async stop(): Promise<void> {
    for (const { child } of this.processes) child.kill()
    await Promise.all(this.processes.map(({ exit }) => exit))
  }

  /** Runs a Python module to its end and returns its output. */
  runModule(...args: string[]): string {
    return execFileSync(PYTHON, ['-m', ...args], {
      cwd: SERVER_DIRECTORY,
      env: this.env,
      encoding: 'utf8',
    })
  }

  /** Returns every mail that the SMTP server has received. */
  async readMail(): Promise<Email[]> {
    const mailDirectory = path.join(this.directory, 'mail/new')
    const names = await readdir(mailDirectory)
    return Promise.all(
      names.map(async (name) => PostalMime.parse(await readFile(path.join(mailDirectory, name)))),
    )
  }

  /** Returns the output of the API and the worker so far. */
  readLog(): Promise<string> {
    return readFile(this.logPath, 'utf8')
  }

  private get logPath(): string {
    return path.join(this.directory, 'output.log')
  }

  private startModule(...args: string[]): void {
    const log = openSync(this.logPath, 'a')
    const child = spawn(PYTHON, ['-m', ...args], {
      cwd: SERVER_DIRECTORY,
      env: this.env,
      stdio: ['ignore', log, log],
    })
    closeSync(log)
    this.processes.push({ child, exit: once(child, 'exit') })
  }
}
