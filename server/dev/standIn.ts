import type { DynamicModule } from '@nestjs/common';

/** A local replacement for an outside service, which the server reaches by its address. */
export interface StandIn {
  /** The variables that point the server at it. */
  environment: NodeJS.ProcessEnv;
  /** Its `/dev` routes, and providers for tests to get. */
  module: DynamicModule;
  close: () => Promise<void>;
}

export interface StandInOptions {
  /** The caller's variables, which win over a stand-in's. */
  environment: NodeJS.ProcessEnv;
  /** Prints a line for the developer; tests pass none. */
  printLine?: (line: string) => void;
}
