/** The dev server's `/dev` routes, which the fault switches never affect. */
import { useCallback, useEffect, useState } from 'react';

export type Login = { role: string; email: string; password: string };
export type SampleDocument = { label: string; text: string };
export type Mail = { to: string; subject: string; text: string };
export type Faults = {
  delayMs: number;
  offline: boolean;
  refusalStatus: number | null;
  dropResponse: boolean;
};

async function requestJson<Value>(url: string, init?: RequestInit): Promise<Value> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} returned ${response.status}.`);
  return response.json();
}

/** Loads the JSON at `url` on mount. `saveValue` replaces it with a PUT. */
export function useDevResource<Value>(url: string) {
  const [value, setValue] = useState<Value>();
  const [error, setError] = useState<string>();

  const sendRequest = useCallback(
    (init?: RequestInit) =>
      requestJson<Value>(url, init).then(
        (result) => {
          setValue(result);
          setError(undefined);
        },
        () => setError(`The dev server does not answer at ${url}.`),
      ),
    [url],
  );

  useEffect(() => {
    void sendRequest();
  }, [sendRequest]);

  const saveValue = (nextValue: Value) =>
    sendRequest({
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(nextValue),
    });

  return { value, error, saveValue };
}
