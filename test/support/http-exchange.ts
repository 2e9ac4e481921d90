import { AxiosHeaders, CanceledError, type AxiosAdapter } from 'axios';

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | null;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export type SendHttpRequest = (
  request: HttpRequest,
  signal: AbortSignal,
  onChunk: (byteCount: number) => void,
) => Promise<HttpResponse>;

/** Implements the `PinnedTransport.httpAdapter` contract on top of `sendRequest`. */
export function createHttpAdapter(sendRequest: SendHttpRequest): AxiosAdapter {
  return async config => {
    const signal = (config.signal ??
      new AbortController().signal) as AbortSignal;
    const request: HttpRequest = {
      url: config.url ?? '',
      method: (config.method ?? 'GET').toUpperCase(),
      headers: { ...AxiosHeaders.from(config.headers).toJSON(true) } as Record<
        string,
        string
      >,
      body: config.data ?? null,
    };
    let loaded = 0;

    function reportProgress(bytes: number) {
      loaded += bytes;
      config.onDownloadProgress?.({ loaded, bytes, lengthComputable: false });
    }

    try {
      signal.throwIfAborted();
      const { status, headers, body } = await sendRequest(
        request,
        signal,
        reportProgress,
      );
      return { status, statusText: '', headers, data: body, config };
    } catch (error) {
      throw signal.aborted ? new CanceledError() : error;
    }
  };
}
