import { errorSchema } from "@gas-delivery/domain/schemas/common";
import { type AxiosRequestConfig, create, isCancel } from "axios";

import { RequestError } from "@/lib/errors";
import { serverUrl } from "@/lib/host";
import { currentLanguage } from "@/lib/i18n";
import { setOnline } from "@/lib/stores/connection";

const http = create({ timeout: 10_000, validateStatus: null });

/** What a proxy answers when the server behind it is away. */
const GATEWAY_FAILURES = [502, 503, 504];

/** Makes one request, records what it shows about the connection, and returns the body of a success. */
export async function exchange(request: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
  const headers = {
    "Accept-Language": currentLanguage(),
    Authorization: accessToken && `Bearer ${accessToken}`,
    // Without this, phones label an empty POST as a form.
    "Content-Type": request.data === undefined ? false : "application/json",
    ...request.headers,
  };
  const { status, data } = await http
    .request<unknown>({ ...request, baseURL: serverUrl, headers })
    .catch((error: unknown) => {
      if (!isCancel(error)) setOnline(false);
      throw new RequestError(null);
    });

  setOnline(!GATEWAY_FAILURES.includes(status));
  if (status < 300) return data;
  throw new RequestError(status < 500 ? refusalIn(data, request) : null, status);
}

/** A refused download arrives as bytes, like the file that was asked for. */
function refusalIn(body: unknown, { responseType }: AxiosRequestConfig) {
  try {
    const isBytes = responseType === "arraybuffer";
    return errorSchema.parse(isBytes ? JSON.parse(new TextDecoder().decode(body as ArrayBuffer)) : body)
      .error;
  } catch {
    return null;
  }
}

/** Only our server's own 401 counts: a Wi-Fi sign-in page must not end the session. */
export const isUnauthorized = (error: unknown) =>
  error instanceof RequestError && error.status === 401 && error.refusal !== null;
