import { Client, type QueryResultRow } from 'pg';

import { ApiClient } from './api-client';
import { type ApiProcess, startApiProcess } from './api-process';
import { type Credentials, getCredentials, type Role, type Scenario, START_TIME } from './scenario';

export type Faults = {
  delayMs?: number;
  offline?: boolean;
  refusalStatus?: number;
  /** Runs the request, commits it, then closes the connection without a response. */
  dropResponse?: boolean;
  pathPrefix?: string;
  method?: string;
};

export type Mail = { to: string; subject: string; text: string };

/** The real server and its database, with the controls that the dev entry adds. */
export class TestServer {
  readonly url: string;
  private readonly controls: ApiClient;
  private extraWorkers: ApiProcess[] = [];
  /** The audit entry count of the `demo` scenario while no test has changed it with SQL. */
  private demoAuditEntryCount: number | null = null;

  constructor(private readonly apiProcess: ApiProcess) {
    this.url = apiProcess.url;
    this.controls = new ApiClient(`${apiProcess.url}/dev`);
  }

  async reset(scenario: Scenario): Promise<void> {
    // Seeding `demo` takes seconds. Every write is audited, so an equal count means equal data.
    const isReusable =
      scenario === 'demo' && this.demoAuditEntryCount === (await this.countAuditEntries());
    await this.controls.post('/reset', { scenario: isReusable ? null : scenario, now: START_TIME });
    this.demoAuditEntryCount = scenario === 'demo' ? await this.countAuditEntries() : null;
  }

  async signIn(account: Role | Credentials): Promise<ApiClient> {
    const { accessToken } = await new ApiClient(this.url).post<{ accessToken: string }>(
      '/auth/login',
      getCredentials(account),
    );
    return new ApiClient(this.url, accessToken);
  }

  /** Replaces the active faults. Call it without arguments to clear them. */
  async setFaults(faults: Faults = {}): Promise<void> {
    await this.controls.put('/faults', faults);
  }

  async getTime(): Promise<string> {
    const { now } = await this.controls.get<{ now: string }>('/clock');
    return now;
  }

  async setTime(now: string): Promise<void> {
    for (const { url } of [this.apiProcess, ...this.extraWorkers]) {
      await new ApiClient(url).put('/dev/clock', { now });
    }
  }

  /** Returns the messages that the SMTP catcher has received, newest first. */
  listMail(): Promise<Mail[]> {
    return this.controls.get('/mail');
  }

  async setMailRejection(isRejecting: boolean): Promise<void> {
    await this.controls.put('/mail/rejection', { isRejecting });
  }

  /** Starts another API process on the same database and returns its URL. */
  async startWorker(): Promise<string> {
    const worker = await startApiProcess(this.apiProcess.databaseUrl);
    this.extraWorkers.push(worker);
    await this.setTime(await this.getTime());
    return worker.url;
  }

  async stopExtraWorkers(): Promise<void> {
    await Promise.all(this.extraWorkers.map((worker) => worker.stop()));
    this.extraWorkers = [];
  }

  takeLog(): string {
    return [this.apiProcess, ...this.extraWorkers].map((worker) => worker.takeLog()).join('');
  }

  async queryRows<Row extends QueryResultRow>(sql: string, values: unknown[] = []): Promise<Row[]> {
    const client = new Client(this.apiProcess.databaseConnection);
    await client.connect();
    try {
      const result = await client.query<Row>(sql, values);
      if (result.command !== 'SELECT') this.demoAuditEntryCount = null;
      return result.rows;
    } finally {
      await client.end();
    }
  }

  async findId(table: 'lounges' | 'partners' | 'contracts' | 'users', name: string) {
    const sql = `SELECT id FROM ${table} WHERE name = $1`;
    const [row] = await this.queryRows<{ id: string }>(sql, [name]);
    if (!row) throw new Error(`No row of ${table} has name="${name}".`);
    return row.id;
  }

  private async countAuditEntries(): Promise<number> {
    const [row] = await this.queryRows<{ count: string }>(
      "SELECT count(*) FROM audit_entries WHERE entity <> 'session'",
    );
    return Number(row?.count);
  }
}
