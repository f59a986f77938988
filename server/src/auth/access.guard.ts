import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { assertPermission, DomainError } from '@tezgah/domain';
import { ACCESS_RULE, type AccessRule, type AuthenticatedRequest } from './access.decorator.js';
import { SessionService } from './session.service.js';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const rule = this.reflector.get<AccessRule | undefined>(ACCESS_RULE, handler);
    if (!rule) throw new Error(`route handler ${handler.name} declares no @Access rule`);
    if (rule === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.user = await this.sessions.authenticateUser(accessToken);
    if (rule === 'user') return true;

    const { id, membership } = request.user;
    if (!membership) throw new DomainError('setup_required', `user ${id} has no business`);
    assertPermission(membership, rule);
    return true;
  }
}
