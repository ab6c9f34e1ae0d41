import type { BrowserContext } from '@playwright/test';

const CSP_MESSAGE = /Content.Security.Policy/i;

/** Collects what no page may do: throw, break the CSP, or call another host. */
export class PageErrors {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  watch(context: BrowserContext) {
    context.on('weberror', (event) => {
      const { stack, message } = event.error();
      this.seen.push(`Uncaught: ${stack || message}`);
    });
    context.on('console', (message) => {
      if (message.type() === 'error' && CSP_MESSAGE.test(message.text())) {
        this.seen.push(`CSP: ${message.text()}`);
      }
    });
    context.on('request', (request) => {
      // Another port on this host is a test's own proxy, or is caught by CSP.
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
        this.seen.push(`Left the origin: ${request.url()}`);
      }
    });
  }

  /** For a test that provokes one of these on purpose. */
  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  get violations() {
    return this.seen.filter(
      (text) => !this.allowed.some((pattern) => pattern.test(text))
    );
  }
}
