import { Module } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from '../src/app.module.js';
import { createApplication } from '../src/createApplication.js';
import { loadDevConfig } from './devConfig.js';
import { DevEntitlementController } from './entitlement.controller.js';
import { startIntegratorStandIn } from './integrator/integratorStandIn.js';
import { startMailStandIn } from './mail/mailStandIn.js';
import { DevShopController } from './shop/shop.controller.js';
import { ShopSeeder } from './shop/shopSeeder.js';
import { startSpeechStandIn } from './speech/speechStandIn.js';
import type { StandInOptions } from './standIn.js';

export interface DevServer {
  url: string;
  application: NestExpressApplication;
  close: () => Promise<void>;
}

const STAND_IN_STARTERS = [startMailStandIn, startIntegratorStandIn, startSpeechStandIn];

@Module({ controllers: [DevEntitlementController, DevShopController], providers: [ShopSeeder] })
class DevModule {}

/**
 * Starts the production application with the `/dev` routes, and a local stand-in for each service
 * that `options.environment` gives no address for.
 */
export async function startDevServer(options: StandInOptions): Promise<DevServer> {
  const standIns = await Promise.all(
    STAND_IN_STARTERS.map((startStandIn) => startStandIn(options)),
  );
  const environments = [...standIns.map(({ environment }) => environment), options.environment];
  const config = loadDevConfig(Object.assign({}, ...environments));

  const application = await createApplication({
    module: DevModule,
    imports: [AppModule.register(config), ...standIns.map(({ module }) => module)],
  });
  // The browser preview runs on another port. Phones need no CORS, so production has none.
  application.enableCors();
  await application.listen(config.PORT, config.HOST);

  return {
    url: await application.getUrl(),
    application,
    close: async () => {
      await application.close();
      await Promise.all(standIns.map((standIn) => standIn.close()));
    },
  };
}
