/** A JSON client for arranging data. It throws on any status outside 2xx. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly accessToken?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.requestJson('GET', path);
  }

  post<Result>(path: string, body?: unknown): Promise<Result> {
    return this.requestJson('POST', path, body);
  }

  put<Result>(path: string, body?: unknown): Promise<Result> {
    return this.requestJson('PUT', path, body);
  }

  /** Returns the response whatever its status. */
  sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
    return fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
  }

  private async requestJson<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
