import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { SeededRandom } from './seededRandom';

const FAULT_WEIGHTS = { none: 14, dropRequest: 2, dropResponse: 2, duplicate: 1, delay: 1 };

const sendOverHttp = axios.getAdapter('http');

/** Carries sync requests to the real server, and loses, repeats and delays some of them. */
export class UnreliableNetwork {
  isReliable = false;
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly baseURL: string,
    private readonly random: SeededRandom,
  ) {}

  readonly sendRequest: AxiosAdapter = async (request) => {
    const isExempt = this.isReliable || request.url !== '/sync';
    const fault = isExempt ? 'none' : this.random.pickWeighted(FAULT_WEIGHTS);
    if (fault === 'none') {
      return this.deliverRequest(request);
    }
    if (fault === 'duplicate') {
      await this.deliverRequest(request);
      return this.deliverRequest(request);
    }
    if (fault === 'dropResponse') {
      await this.deliverRequest(request).catch(() => undefined);
    }
    if (fault === 'delay') {
      this.delayedRequests.push({ ...request, signal: undefined });
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  };

  /** Delivers a request that its sender gave up on, after later ones have overtaken it. */
  async deliverDelayedRequest() {
    const request = this.delayedRequests.shift();
    if (request) {
      await this.deliverRequest(request).catch(() => undefined);
    }
  }

  private deliverRequest(request: InternalAxiosRequestConfig) {
    return sendOverHttp({ ...request, baseURL: this.baseURL, proxy: false });
  }
}
