/** A call as it goes over the wire, so that tests see statuses and headers. */
export async function post(origin, path, body = {}, headers = {}) {
  const response = await fetch(origin + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json(), headers: response.headers };
}

export const refusal = (status, error) => ({ status, body: { error } });
