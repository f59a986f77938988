import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiDefaultResponse, ApiExtension } from '@nestjs/swagger';
import type { Permission } from '@tezgah/domain';
import type { Request } from 'express';
import { errorSchema } from '../http/error.dto.js';
import type { User } from './user.repository.js';

/** Who may call a route: anyone, any signed-in user, or an active member with a permission. */
export type AccessRule = 'public' | 'user' | Permission;

export const ACCESS_RULE = Symbol('AccessRule');

export interface AuthenticatedRequest extends Request {
  user: User;
}

/** Every route declares its rule; `AccessGuard` refuses one that does not. */
export function Access(rule: AccessRule): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE, rule),
    ApiExtension('x-access', rule),
    ApiDefaultResponse({ standardSchema: errorSchema }),
    ...(rule === 'public' ? [] : [ApiBearerAuth()]),
  );
}

/** The signed-in `User`. */
export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);

/** The caller's `Membership`, on a route whose rule is a permission. */
export const CurrentMembership = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().user.membership,
);
