import type { AxiosInstance } from 'axios';
import { useEffect, useState } from 'react';

/** Returns the address to which the app last had a sign-in code sent. */
export function useLastCodeEmail(httpClient: AxiosInstance): string | null {
  const [email, setEmail] = useState<string | null>(null);

  useEffect(() => {
    const interceptorId = httpClient.interceptors.request.use((config) => {
      if (config.url === '/auth/code') {
        setEmail(config.data.email);
      }
      return config;
    });
    return () => httpClient.interceptors.request.eject(interceptorId);
  }, [httpClient]);

  return email;
}
