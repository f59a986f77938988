import type { Permission } from '@tezgah/domain';
import type { ComponentType } from 'react';
import type { ScreenProps, StackParams } from '../routes';

interface RouteDefinition<Name extends keyof StackParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** A form slides up from the bottom. */
  isForm?: boolean;
  /** A member without it sees a "not allowed" screen. */
  permission?: Permission;
}

/** The first route is the stack's root. */
export type RouteTable = { [Name in keyof StackParams]?: RouteDefinition<Name> };
