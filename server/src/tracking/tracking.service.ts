import { HttpStatus, Injectable } from '@nestjs/common';
import { DomainError, type Html } from '@tezgah/domain';
import { Database } from '../database/database.js';
import { RateLimiter, type RateLimit } from '../rateLimit/rateLimiter.js';
import { findTrackedOrder } from './tracking.repository.js';
import { renderNotFoundPage, renderOrderPage, renderRateLimitPage } from './trackingPage.js';
import { toTrackingView } from './trackingPage.view.js';

const PAGES_PER_ADDRESS: RateLimit = {
  name: 'tracking pages per address',
  maxRequestCount: 60,
  windowSeconds: 60,
};

@Injectable()
export class TrackingService {
  constructor(
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** A refusal is a page too, because a customer reads it in a browser. */
  async renderPage(token: string, ipAddress: string): Promise<{ status: number; page: Html }> {
    try {
      await this.rateLimiter.countRequest(PAGES_PER_ADDRESS, ipAddress);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { status: error.status, page: renderRateLimitPage() };
    }
    const trackedOrder = await findTrackedOrder(this.database.orm, token.toLowerCase());
    return trackedOrder
      ? { status: HttpStatus.OK, page: renderOrderPage(toTrackingView(trackedOrder)) }
      : { status: HttpStatus.NOT_FOUND, page: renderNotFoundPage() };
  }
}
